import { Column, Entity, ForeignKey, Index } from 'typeorm';

import { CreatedAtColumn, IdColumn } from '../../columns.js';
import { User } from '../accounts/user.entity.js';
import { Workspace } from './workspace.entity.js';

@Entity('topic_shares')
@Index(['ownerId', 'workspaceId'])
export class TopicShare {
  @IdColumn()
  id!: string;

  @Column('uuid')
  @ForeignKey(() => Workspace, { onDelete: 'CASCADE' })
  workspaceId!: string;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  recipientId!: string;

  @Column('varchar', { length: 60 })
  topic!: string;

  @Column('boolean', { default: true })
  active!: boolean;

  @CreatedAtColumn()
  createdAt!: Date;
}
