export * from './accounts/index.js';
export * from './ask/index.js';
export * from './chat/index.js';
export * from './contexts/index.js';
export * from './socket-attachment.entity.js';
export * from './teams/index.js';
