import { describeError } from '../../src/api/errorMessages';

const createApiError = (status: number, code: string) => ({
  status,
  data: { error: { code, message: 'chunkIndex 241 exceeds the maximum of 239' } },
});

it('describes an error by its code', () => {
  expect(describeError(createApiError(410, 'context_deleted'))).toBe(
    'This conversation was deleted.'
  );
});

it('describes an unknown code by its status', () => {
  expect(describeError(createApiError(429, 'unknown_code'))).toMatch(/Too many tries/);
});

it.each([
  ['a network failure', { status: 'FETCH_ERROR' }],
  ['a timeout', { status: 'TIMEOUT_ERROR' }],
  ['a gateway’s error page', { status: 'PARSING_ERROR', originalStatus: 502 }],
])('describes %s as a connection problem', (_name, error) => {
  expect(describeError(error)).toMatch(/Check your connection/);
});

it('hides the technical message of an unexpected error', () => {
  expect(describeError(new TypeError('undefined is not a function'))).toBe(
    'Something went wrong. Try again in a moment.'
  );
});
