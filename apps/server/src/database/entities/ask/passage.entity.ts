import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { IndexedContext } from './indexed-context.entity.js';

/** The search index of consecutive segments. Only `search-index.ts` writes this table. */
@Entity('passages')
export class Passage {
  @PrimaryColumn('uuid')
  @ForeignKey(() => IndexedContext, { onDelete: 'CASCADE' })
  contextId!: string;

  @PrimaryColumn('integer')
  firstSegmentIndex!: number;

  /** One position per occurrence, which gives BM25 its term frequencies. */
  @Column('tsvector')
  @Index({ type: 'gin' })
  stems!: string;

  @Column('integer')
  stemCount!: number;

  /** Unstemmed words. The words of one segment share a position, so `<0>` matches within it. */
  @Column('tsvector')
  @Index({ type: 'gin' })
  words!: string;
}
