export * from './session.entity.js';
export * from './user.entity.js';
export * from './voice-profile.entity.js';
