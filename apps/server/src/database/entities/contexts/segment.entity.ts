import { Column, Entity, ForeignKey, Index, Unique } from 'typeorm';

import { IdColumn } from '../../columns.js';
import { Context } from './context.entity.js';
import { Speaker } from './speaker.entity.js';

@Entity('segments')
@Unique(['contextId', 'index'])
export class Segment {
  @IdColumn()
  id!: string;

  @Column('uuid')
  @ForeignKey(() => Context, { onDelete: 'CASCADE' })
  contextId!: string;

  @Column('integer')
  index!: number;

  @Column('uuid')
  @ForeignKey(() => Speaker, { onDelete: 'CASCADE' })
  @Index()
  speakerId!: string;

  @Column('integer')
  startMs!: number;

  @Column('integer')
  endMs!: number;

  @Column('text')
  text!: string;
}
