import { Column, Entity, ForeignKey, Unique } from 'typeorm';

import { IdColumn, TimestampColumn } from '../../columns.js';
import { Workspace } from '../teams/workspace.entity.js';

@Entity('chats')
@Unique(['workspaceId', 'pairKey'])
export class Chat {
  @IdColumn()
  id!: string;

  @Column('uuid')
  @ForeignKey(() => Workspace, { onDelete: 'CASCADE' })
  workspaceId!: string;

  @Column('text', { nullable: true })
  title!: string | null;

  /** The sorted user ids of a two-person chat, which make it unique. Null for a group. */
  @Column('text', { nullable: true })
  pairKey!: string | null;

  /** Incrementing it locks the row, so sequence numbers commit in order and without gaps. */
  @Column('integer', { default: 0 })
  lastSequence!: number;

  @TimestampColumn()
  lastActivityAt!: Date;
}
