import type { ClientEvents, ServerEvents } from './api.generated';

/** The payload of each event that the server emits. */
export type ServerEventPayloads = ServerEvents;

/** The payload of each event that the app emits. */
export type ClientEventPayloads = ClientEvents;
