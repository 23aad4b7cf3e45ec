import { Column, Entity, ForeignKey, Index, Unique } from 'typeorm';

import { CreatedAtColumn, IdColumn } from '../../columns.js';
import { User } from '../accounts/user.entity.js';
import { Workspace } from './workspace.entity.js';

@Entity('topic_shares')
@Unique(['ownerId', 'workspaceId', 'recipientId', 'normalizedTopic'])
@Index(['ownerId', 'workspaceId', 'createdAt', 'id'])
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
  @Index()
  recipientId!: string;

  @Column('varchar', { length: 60 })
  topic!: string;

  /** `topic` without case, accents and punctuation. */
  @Column('text')
  normalizedTopic!: string;

  @Column('boolean', { default: true })
  active!: boolean;

  @CreatedAtColumn()
  createdAt!: Date;
}
