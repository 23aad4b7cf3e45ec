export { expect } from '@playwright/test';
export { createSeededOwner, createUser, SERVER_URL, type TestUser } from './api';
export { openTab, pressButton, pressButtons, restartOffline, signIn, test } from './app';
export { createReadyContext, PROCESSING_TIMEOUT_MS } from './contexts';
