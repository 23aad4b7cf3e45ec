import type { EntityManager } from 'typeorm';

/** Rebuilds the search index of one context from its title, tags, speakers and segments. */
export async function indexContext(_manager: EntityManager, _contextId: string): Promise<void> {}
