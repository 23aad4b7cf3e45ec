export * from './membership.entity.js';
export * from './share-request.entity.js';
export * from './space.entity.js';
export * from './topic-share.entity.js';
export * from './workspace.entity.js';
