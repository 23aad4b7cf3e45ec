import type { IconName, SoftColorName } from '../design';

export interface ShortcutGuide {
  title: string;
  instructions: string;
  icon: IconName;
  color: SoftColorName;
}

export const IOS_GUIDES: ShortcutGuide[] = [
  {
    title: 'Action button',
    instructions:
      'In Settings, open Action Button, swipe to Shortcut, then choose Saidso and Start Capture.',
    icon: 'gesture-tap-button',
    color: 'orange',
  },
  {
    title: 'Siri',
    instructions: 'Say “Start a capture in Saidso”. There’s nothing to set up.',
    icon: 'account-voice',
    color: 'violet',
  },
  {
    title: 'Home Screen',
    instructions: 'Touch and hold the Saidso icon, then tap Start capture.',
    icon: 'apps',
    color: 'teal',
  },
];

export const ANDROID_GUIDES: ShortcutGuide[] = [
  {
    title: 'Side key or Quick Tap',
    instructions:
      'In your phone’s settings, set the key or gesture to open an app, and choose Saidso Capture.',
    icon: 'gesture-double-tap',
    color: 'orange',
  },
  {
    title: 'Google Assistant',
    instructions: 'Say “Hey Google, open capture in Saidso”.',
    icon: 'account-voice',
    color: 'violet',
  },
  {
    title: 'Quick Settings',
    instructions: 'Swipe down twice, tap the pencil, then drag the Capture tile into place.',
    icon: 'tune-variant',
    color: 'blue',
  },
  {
    title: 'Home screen',
    instructions: 'Touch and hold the Saidso icon. Tap Start capture, or drag it out to keep it.',
    icon: 'apps',
    color: 'teal',
  },
];
