/** The payload of each chat event that the server emits, by event name. */
export const chatServerEventSchemas = {};

/** Further socket payloads, by OpenAPI component name. */
export const chatSocketSchemas = {};
