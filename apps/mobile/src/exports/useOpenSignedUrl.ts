import { Linking } from 'react-native';

import type { SignedUrl } from '../api/api.generated';
import { useDependencies } from '../state/hooks';

/** Audio can be gigabytes, so the system browser downloads it. */
export function useOpenSignedUrl(): (signedUrl: SignedUrl) => Promise<void> {
  const { serverUrl } = useDependencies();
  return async ({ path }) => {
    await Linking.openURL(`${serverUrl}${path}`);
  };
}
