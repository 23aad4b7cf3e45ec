import { Check, Column, Entity, ForeignKey, Index } from 'typeorm';

import { POINT_KINDS, type PointKind } from '../../../points/point.constants.js';
import {
  SUMMARY_SECTIONS,
  type SummarySection,
} from '../../../summarization/conversation-types.js';
import { IdColumn, TimestampColumn } from '../../columns.js';
import { Context } from './context.entity.js';
import { Segment } from './segment.entity.js';
import { Speaker } from './speaker.entity.js';

@Entity('points')
@Check(`(kind = 'summary') = (section IS NOT NULL)`)
export class Point {
  @IdColumn()
  id!: string;

  @Column('uuid')
  @ForeignKey(() => Context, { onDelete: 'CASCADE' })
  @Index()
  contextId!: string;

  @Column('enum', { enum: POINT_KINDS })
  kind!: PointKind;

  @Column('enum', { enum: SUMMARY_SECTIONS, nullable: true })
  section!: SummarySection | null;

  @Column('text')
  text!: string;

  @Column('integer')
  order!: number;

  @Column('uuid')
  @ForeignKey(() => Segment, { onDelete: 'CASCADE' })
  @Index()
  sourceSegmentId!: string;

  /** The owner of a commitment. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => Speaker, { onDelete: 'CASCADE' })
  @Index()
  ownerSpeakerId!: string | null;

  /** ISO date (YYYY-MM-DD). */
  @Column('date', { nullable: true })
  dueDate!: string | null;

  @TimestampColumn({ nullable: true })
  doneAt!: Date | null;

  /** Set when the owner wrote or changed the text. */
  @TimestampColumn({ nullable: true })
  editedAt!: Date | null;
}
