import { configure } from '@testing-library/react-native';
import { Settings } from 'luxon';
import { AccessibilityInfo } from 'react-native';

Settings.defaultLocale = 'en-GB';
Settings.defaultZone = 'UTC';

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => {
  // Services update the store outside React at any time, so tests wait with `findBy…` and `waitFor`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // With reduced motion, sheets, dialogs and toasts open and close without timers.
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
});
