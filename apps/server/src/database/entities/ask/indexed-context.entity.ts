import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { Context } from '../contexts/context.entity.js';

/** The context-level part of the search index. Only `search-index.ts` writes this table. */
@Entity('indexed_contexts')
export class IndexedContext {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Context, { onDelete: 'CASCADE' })
  contextId!: string;

  /** The stems of the title, the topic tags and the speaker names. */
  @Column('text', { array: true })
  labelStems!: string[];

  /** The unstemmed words of the title and the topic tags, for prefix search. */
  @Column('tsvector')
  titleWords!: string;

  @Column('integer')
  passageCount!: number;

  @Column('integer')
  stemCount!: number;
}
