import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { User } from '../accounts/user.entity.js';
import { Workspace } from './workspace.entity.js';

@Entity('memberships')
export class Membership {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Workspace, { onDelete: 'CASCADE' })
  workspaceId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @Index()
  userId!: string;

  @Column('enum', { enum: ['owner', 'member'] })
  role!: 'owner' | 'member';

  @Column('enum', { enum: ['invited', 'active', 'removed'] })
  status!: 'invited' | 'active' | 'removed';

  @Column('boolean', { default: false })
  agentAutoReply!: boolean;
}
