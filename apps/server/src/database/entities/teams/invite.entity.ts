import { Column, Entity, ForeignKey, Index } from 'typeorm';

import { INVITE_CODE_LENGTH } from '../../../workspaces/workspace.constants.js';
import { IdColumn, TimestampColumn } from '../../columns.js';
import { User } from '../accounts/user.entity.js';
import { Workspace } from './workspace.entity.js';

/** A single-use code that lets its holder join a workspace. */
@Entity('invites')
export class Invite {
  @IdColumn()
  id!: string;

  @Column('uuid')
  @ForeignKey(() => Workspace, { onDelete: 'CASCADE' })
  @Index()
  workspaceId!: string;

  /** Uppercase. */
  @Column('varchar', { length: INVITE_CODE_LENGTH, unique: true })
  code!: string;

  @TimestampColumn()
  expiresAt!: Date;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  createdBy!: string;

  /** Cascades, because SET NULL would make the code valid again. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  usedBy!: string | null;
}
