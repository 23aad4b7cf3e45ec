import { Column, Entity, ForeignKey, Index, Unique } from 'typeorm';

import { IdColumn } from '../../columns.js';
import { User } from '../accounts/user.entity.js';
import { Context } from './context.entity.js';

@Entity('speakers')
@Unique(['contextId', 'index'])
@Index(['userId', 'contextId'], { unique: true })
export class Speaker {
  @IdColumn()
  id!: string;

  @Column('uuid')
  @ForeignKey(() => Context, { onDelete: 'CASCADE' })
  contextId!: string;

  /** Order of first appearance. */
  @Column('integer')
  index!: number;

  /** "Speaker 2"; displayed while `name` is null. */
  @Column('text')
  label!: string;

  @Column('text', { nullable: true })
  name!: string | null;

  /** The user whose display name `name` copies. Deleting that account erases the copy. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => User, { onDelete: 'RESTRICT' })
  @Index()
  nameSourceUserId!: string | null;

  /** The workspace member who is this speaker. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => User, { onDelete: 'SET NULL' })
  userId!: string | null;

  /** Null for a speaker without audio. */
  @Column('real', { array: true, nullable: true, select: false })
  embedding?: number[] | null;
}
