export * from './actions';
export { createFakes, type Fakes } from './fakes';
export { createErrorResponse, type FakeRequest } from './fakeServer';
export * from './fixtures';
export { recordCapture } from './recordCapture';
export { getCurrentRoute, renderApp, startAppRuntime, stopApp } from './renderApp';
export { createDeferred, createPagedHandler } from './responses';
