import { parseEnv } from 'node:util';

import { assertReleaseConfig } from '../../releaseConfig';
import { readFile } from '../project';

const exampleEnv = parseEnv(readFile('.env.example'));

it('accepts .env.example', () => {
  expect(() => assertReleaseConfig(exampleEnv)).not.toThrow();
});

it('names every missing variable', () => {
  expect(() => assertReleaseConfig({})).toThrow(
    'SAIDSO_SERVER_URL, SAIDSO_OIDC_ISSUER, SAIDSO_OIDC_CLIENT_ID'
  );
});

it.each(['SAIDSO_SERVER_URL', 'SAIDSO_OIDC_ISSUER'])('rejects a cleartext %s', name => {
  const env = { ...exampleEnv, [name]: 'http://example.com' };

  expect(() => assertReleaseConfig(env)).toThrow(`${name} must be an https URL`);
});

it('rejects a server URL with a path', () => {
  const env = { ...exampleEnv, SAIDSO_SERVER_URL: 'https://example.com/api' };

  expect(() => assertReleaseConfig(env)).toThrow('SAIDSO_SERVER_URL must be an origin');
});
