export { AgentTimer } from './agent-timer.entity.js';
export { ChatParticipant } from './chat-participant.entity.js';
export { Chat } from './chat.entity.js';
export { Message } from './message.entity.js';
