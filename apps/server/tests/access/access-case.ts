import type { Scenario } from './scenario.js';

/** Requests are sent in this order, so the owner's writes come after everyone else's attempts. */
export const CALLERS = [
  'signedOut',
  'outsider',
  'removed',
  'member',
  'recipient',
  'owner',
] as const;

export type Caller = (typeof CALLERS)[number];

export const OWNER: Caller[] = ['owner'];
export const READERS: Caller[] = [...OWNER, 'recipient'];
export const MEMBERS: Caller[] = [...READERS, 'member'];
export const SIGNED_IN: Caller[] = [...MEMBERS, 'removed', 'outsider'];
export const EVERYONE: Caller[] = [...SIGNED_IN, 'signedOut'];

export interface AccessRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** A `Buffer` is sent as `application/octet-stream`. */
  body?: object;
}

export interface AccessCase {
  /** These get 2xx. The others get 404, or 401 when signed out. */
  allowed: Caller[];
  /** Exceptions to that rule. */
  statuses?: Partial<Record<Caller, number>>;
  /** Runs once, and every caller sends the result. Method and path come from `openapi.json`. */
  buildRequest?: (scenario: Scenario) => AccessRequest | Promise<AccessRequest>;
  /** Another team's value for each id in the body. Each is sent alone, and must get 404. */
  getForeignIds?: (foreign: Scenario) => Record<string, unknown> | Promise<Record<string, unknown>>;
  /** Ids in the body whose foreign value is dropped, where the others are refused. */
  droppedIdNames?: string[];
}

/** Keyed by operationId. */
export type AccessCases = Record<string, AccessCase>;
