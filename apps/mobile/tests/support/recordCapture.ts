import { waitFor } from '@testing-library/react-native';

import { BYTES_PER_SECOND } from '../../src/capture/audioFormat';
import { selectCaptureStatus } from '../../src/capture/selectors';
import type { Runtime } from '../../src/state/runtime';
import type { Fakes } from './fakes';

/** Records 10 s. The upload stays pending, because the fake server has no route for it. */
export async function recordCapture({ recorder }: Fakes, { store, services }: Runtime) {
  const waitForStatus = (status: string) =>
    waitFor(() => expect(selectCaptureStatus(store.getState())).toBe(status));

  services.capture.requestCapture('button');
  await waitForStatus('recording');
  recorder.emitFrame(new Uint8Array(10 * BYTES_PER_SECOND).fill(1));
  services.capture.stopCapture();
  await waitForStatus('idle');
}
