import type { CaptureIndicatorState } from '../captureIndicator';

interface IndicatorText {
  title: string;
  detail: string;
}

const TEXT_BY_STATUS: Record<CaptureIndicatorState['status'], IndicatorText> = {
  recording: { title: 'Recording', detail: 'Saidso is capturing.' },
  paused: { title: 'Paused', detail: 'Nothing is being saved.' },
  interrupted: { title: 'Interrupted', detail: 'The microphone is unavailable.' },
};

export function getIndicatorText({ status, warning }: CaptureIndicatorState): IndicatorText {
  const { title, detail } = TEXT_BY_STATUS[status];
  return { title, detail: warning ?? detail };
}
