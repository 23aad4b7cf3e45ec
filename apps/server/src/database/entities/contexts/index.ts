export * from './audio-chunk.entity.js';
export * from './context-tombstone.entity.js';
export * from './context.entity.js';
export * from './point.entity.js';
export * from './segment.entity.js';
export * from './speaker.entity.js';
export * from './stored-speech-piece.entity.js';
export * from './todo.entity.js';
