/** `localStorage` keys. The picker writes the first; Playwright writes both. */
const SOURCE_KEY = 'preview.audioSource';
const SPEED_KEY = 'preview.audioSpeed';
const MICROPHONE = 'microphone';

const sampleUrlsByPath = import.meta.glob<string>('../../../server/tests/fixtures/audio/*.wav', {
  query: '?url',
  import: 'default',
  eager: true,
});

const sampleUrls = new Map(
  Object.entries(sampleUrlsByPath).map(([path, url]) => [path.replace(/^.*\/|\.wav$/g, ''), url])
);

/** Returns the URL of the selected spoken sample, or null when the microphone is selected. */
export function getSelectedSampleUrl(): string | null {
  return sampleUrls.get(localStorage.getItem(SOURCE_KEY) ?? MICROPHONE) ?? null;
}

/** Seconds of sample audio delivered per second. */
export function getSampleSpeed(): number {
  return Number(localStorage.getItem(SPEED_KEY) ?? 1);
}

/** Builds the control that selects what the next capture records. */
export function createAudioSourcePicker(): HTMLSelectElement {
  const select = document.createElement('select');
  select.ariaLabel = 'Preview audio source';
  select.add(new Option('Microphone', MICROPHONE));
  for (const name of sampleUrls.keys()) select.add(new Option(`Sample: ${name}`, name));
  select.value = localStorage.getItem(SOURCE_KEY) ?? MICROPHONE;
  select.addEventListener('change', () => localStorage.setItem(SOURCE_KEY, select.value));
  return select;
}
