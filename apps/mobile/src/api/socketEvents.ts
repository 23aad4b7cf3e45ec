/** The payload of each event that the server emits. */
export interface ServerEventPayloads {
  'cache:invalidate': { tags: string[] };
}

/** The payload of each event that the app emits. */
export type ClientEventPayloads = Record<string, unknown>;
