import { createOidcVerifier, parseOidcConfig } from './auth/oidc-verifier.js';
import { parseConfig, readEnvironment } from './config.js';
import { startApi } from './http/api.js';
import { runProcess } from './run-process.js';

await runProcess(() => {
  const environment = readEnvironment();
  const verifyIdentityToken = createOidcVerifier(parseOidcConfig(environment));
  return startApi({ config: parseConfig(environment), verifyIdentityToken });
});
