import { authorize } from 'react-native-app-auth';

import type { IdentityProvider } from '../identityProvider';

export interface OpenIdClient {
  issuer: string;
  clientId: string;
}

/** Its scheme is registered in android/app/build.gradle and ios/Saidso/Info.plist. */
const REDIRECT_URL = 'app.saidso.mobile:/oauth2redirect';

/** The library has no error code for cancellation; these are the Android and iOS messages. */
const CANCELLATION_PATTERN = /User cancelled flow|org\.openid\.appauth\.general error -3\b/;

export function createOpenIdProvider(client: OpenIdClient): IdentityProvider {
  return {
    async requestIdentityToken() {
      try {
        const { idToken } = await authorize({
          ...client,
          redirectUrl: REDIRECT_URL,
          scopes: ['openid', 'profile', 'email'],
          usePKCE: true,
          // Without it, the browser's cookie signs the previous user in again after sign-out.
          additionalParameters: { prompt: 'login' },
        });
        return idToken;
      } catch (error) {
        if (error instanceof Error && CANCELLATION_PATTERN.test(error.message)) return null;
        throw error;
      }
    },
  };
}
