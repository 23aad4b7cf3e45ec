import cors from 'cors';

import type { Config } from '../src/config.js';
import type { Dependencies } from '../src/dependencies.js';
import { startApi, type RunningApi } from '../src/http/api.js';
import { createTestIdentityProvider } from './test-identity-provider.js';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Starts the real API with test logins, and with CORS for the browser preview. */
export function startDevApi(
  config: Config,
  overrides?: Partial<Dependencies>
): Promise<RunningApi> {
  const { router, verifyIdentityToken } = createTestIdentityProvider();
  const middleware = [cors({ origin: LOOPBACK_ORIGIN, maxAge: 3600 }), router];
  return startApi({ config, verifyIdentityToken, middleware, overrides });
}
