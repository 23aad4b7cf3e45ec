import { Column, Entity, ForeignKey, Index, Unique } from 'typeorm';

import { CreatedAtColumn, IdColumn, TimestampColumn } from '../../columns.js';
import { User } from '../accounts/user.entity.js';
import { Context } from '../contexts/context.entity.js';
import { TopicShare } from './topic-share.entity.js';

@Entity('share_requests')
@Unique(['contextId', 'recipientId'])
@Index(['recipientId', 'state'])
export class ShareRequest {
  @IdColumn()
  id!: string;

  /** Null when the owner shared this context alone. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => TopicShare, { onDelete: 'SET NULL' })
  topicShareId!: string | null;

  @Column('uuid')
  @ForeignKey(() => Context, { onDelete: 'CASCADE' })
  contextId!: string;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  recipientId!: string;

  @Column('enum', { enum: ['pending', 'approved', 'declined'], default: 'pending' })
  state!: 'pending' | 'approved' | 'declined';

  @TimestampColumn({ nullable: true })
  decidedAt!: Date | null;

  @CreatedAtColumn()
  createdAt!: Date;
}
