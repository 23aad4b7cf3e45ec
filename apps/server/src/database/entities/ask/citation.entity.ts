import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { Context } from '../contexts/context.entity.js';
import { Segment } from '../contexts/segment.entity.js';
import { Answer } from './answer.entity.js';

/** Holds ids only; the quote is read from the segment for each viewer. */
@Entity('citations')
export class Citation {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Answer, { onDelete: 'CASCADE' })
  answerId!: string;

  @PrimaryColumn('integer')
  index!: number;

  @Column('uuid')
  @ForeignKey(() => Context, { onDelete: 'CASCADE' })
  @Index()
  contextId!: string;

  @Column('uuid')
  @ForeignKey(() => Segment, { onDelete: 'CASCADE' })
  @Index()
  segmentId!: string;
}
