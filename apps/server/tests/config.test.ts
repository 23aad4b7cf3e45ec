import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { environmentSchema, parseConfig } from '../src/config.js';

const environment = { DATABASE_URL: 'postgres://127.0.0.1/saidso', SIGNING_SECRET: 'x'.repeat(32) };

describe('parseConfig', () => {
  it.each([
    ['DATABASE_URL', undefined],
    ['SIGNING_SECRET', 'short'],
    ['PORT', 'eighty'],
    ['LANGUAGE_MODEL_URL', 'http://127.0.0.1/v1'],
    ['S3_BUCKET', 'audio'],
    ['AUDIO_RETENTION_DAYS', '-1'],
    ['SIGN_UP_EMAIL_DOMAINS', '@northwind.example'],
  ])('names %s when its value is %s', (name, value) => {
    expect(() => parseConfig({ ...environment, [name]: value })).toThrow(name);
  });

  it('binds to loopback by default', () => {
    expect(parseConfig(environment).host).toBe('127.0.0.1');
  });
});

describe('.env.example', () => {
  it('lists every setting', () => {
    const example = readFileSync(new URL('../.env.example', import.meta.url), 'utf8');

    const missingNames = Object.keys(environmentSchema.shape).filter(
      name => !example.includes(`${name}=`)
    );

    expect(missingNames).toEqual([]);
  });
});
