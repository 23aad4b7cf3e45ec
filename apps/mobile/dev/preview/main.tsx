import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createCoreDependencies } from '../../src/dependencies';
import { createDevApp } from '../createDevApp';
import { createAudioSourcePicker } from './audioSource';
import { browserAdapters } from './browserAdapters';

/** The status bar and home indicator of a current phone. */
const SAFE_AREA_INSETS = { top: 48, right: 0, bottom: 26, left: 0 };

const serverUrl = String(import.meta.env.VITE_SERVER_URL ?? 'http://127.0.0.1:3000');
const DevApp = createDevApp({ ...createCoreDependencies(serverUrl), ...browserAdapters });

getElement('status-bar').append(createAudioSourcePicker());
createRoot(getElement('app')).render(
  <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
    <DevApp />
  </SafeAreaInsetsContext>
);

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`index.html has no element with id ${id}`);
  return element;
}
