export { expect } from '@playwright/test';
export { createUser, SERVER_URL, type TestUser } from './api';
export { openTab, signIn, test } from './app';
export { createReadyContext, PROCESSING_TIMEOUT_MS } from './contexts';
