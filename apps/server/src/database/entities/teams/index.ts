export * from './invite.entity.js';
export * from './membership.entity.js';
export * from './rate-limit-counter.entity.js';
export * from './share-request.entity.js';
export * from './space.entity.js';
export * from './topic-share.entity.js';
export * from './workspace.entity.js';
