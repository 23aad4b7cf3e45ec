import type { CaptureCommand, CaptureIndicator } from '../captureIndicator';
import type { Spec as LiveActivity } from '../specs/NativeLiveActivityIOS';
import { getIndicatorText } from './indicatorText';

/** The capture indicator on iOS. */
export function createLiveActivityIndicator(liveActivity: LiveActivity): CaptureIndicator {
  return {
    show(state) {
      const { title, detail } = getIndicatorText(state);
      const isRecording = state.status === 'recording';
      return liveActivity.show(title, detail, isRecording, state.elapsedMs);
    },
    beginUpload: () => liveActivity.beginUpload(),
    hide: () => liveActivity.hide(),
    onCommand(listener) {
      const subscription = liveActivity.onCommand(command => listener(command as CaptureCommand));
      return () => subscription.remove();
    },
  };
}
