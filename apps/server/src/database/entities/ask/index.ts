export * from './answer-rating.entity.js';
export * from './answer.entity.js';
export * from './ask-turn.entity.js';
export * from './citation.entity.js';
export * from './indexed-context.entity.js';
export * from './passage.entity.js';
