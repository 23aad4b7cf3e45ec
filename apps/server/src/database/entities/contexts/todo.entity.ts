import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { TimestampColumn } from '../../columns.js';
import { Context } from './context.entity.js';
import { Point } from './point.entity.js';

/**
 * A commitment of the context's owner, indexed for the to-do lists. The Point with the same id is
 * the source of truth, and only `syncTodos` writes this table.
 */
@Entity('todos')
@Index(['workspaceId', 'ownerId', 'sortDate', 'id'])
@Index(['workspaceId', 'ownerId', 'sortDate', 'id', 'isPrivate'], { where: 'NOT done' })
export class Todo {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Point, { onDelete: 'CASCADE' })
  id!: string;

  @Column('uuid')
  @ForeignKey(() => Context, { onDelete: 'CASCADE' })
  @Index()
  contextId!: string;

  @Column('uuid')
  workspaceId!: string;

  @Column('uuid')
  ownerId!: string;

  @Column('text')
  text!: string;

  @Column('uuid')
  sourceSegmentId!: string;

  @Column('date', { nullable: true })
  dueDate!: string | null;

  /** `dueDate`, or the maximum date, so that undated items sort last. */
  @Column('date')
  sortDate!: string;

  @Column('boolean')
  done!: boolean;

  @TimestampColumn({ nullable: true })
  doneAt!: Date | null;

  @Column('boolean')
  isPrivate!: boolean;
}
