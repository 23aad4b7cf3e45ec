// The app's TypeScript project omits Node.js types, so that `src/` cannot use them by mistake.
export const { Buffer } = jest.requireActual('node:buffer');
export const { hash, randomBytes } = jest.requireActual('node:crypto');
export const { memoryUsage } = jest.requireActual('node:process');
export const { setFlagsFromString } = jest.requireActual('node:v8');
export const { runInNewContext } = jest.requireActual('node:vm');
