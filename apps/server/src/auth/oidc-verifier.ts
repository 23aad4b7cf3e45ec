import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { parseEnvironment, type Environment } from '../config.js';
import { verifyIdentity, type VerifyIdentityToken } from './identity.js';

const DISCOVERY_TIMEOUT_MS = 5000;

export interface OidcConfig {
  issuer: string;
  audiences: string[];
}

const oidcEnvironmentSchema = z.object({
  OIDC_ISSUER: z.url({ protocol: /^https?$/ }),
  OIDC_AUDIENCE: z.string(),
});

export function parseOidcConfig(environment: Environment): OidcConfig {
  const values = parseEnvironment(oidcEnvironmentSchema, environment);
  return {
    issuer: values.OIDC_ISSUER,
    audiences: values.OIDC_AUDIENCE.split(',').map(audience => audience.trim()),
  };
}

/** Discovery runs at the first sign-in, so a provider outage does not stop the API from starting. */
export function createOidcVerifier(config: OidcConfig): VerifyIdentityToken {
  let keySet: JWTVerifyGetKey | undefined;
  const getKey: JWTVerifyGetKey = async (header, token) => {
    keySet ??= createRemoteJWKSet(await discoverKeySetUrl(config.issuer));
    return keySet(header, token);
  };
  return identityToken => verifyIdentity({ ...config, getKey }, identityToken);
}

async function discoverKeySetUrl(issuer: string): Promise<URL> {
  const discoveryUrl = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
  const response = await fetch(discoveryUrl, { signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS) });
  if (!response.ok) {
    throw new Error(`GET ${discoveryUrl} returned status ${response.status}`);
  }
  const metadataSchema = z.object({ issuer: z.literal(issuer), jwks_uri: z.url() });
  return new URL(metadataSchema.parse(await response.json()).jwks_uri);
}
