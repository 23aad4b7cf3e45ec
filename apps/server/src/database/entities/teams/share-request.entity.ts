import { Column, Entity, ForeignKey, Index, Unique } from 'typeorm';

import { CreatedAtColumn, IdColumn, TimestampColumn } from '../../columns.js';
import { User } from '../accounts/user.entity.js';
import { Context } from '../contexts/context.entity.js';
import { TopicShare } from './topic-share.entity.js';

@Entity('share_requests')
@Unique(['contextId', 'recipientId'])
@Index(['recipientId', 'state', 'decidedAt', 'id'])
@Index(['recipientId'], { where: `state = 'approved' AND read_at IS NULL` })
@Index(['recipientId', 'contextSpaceId', 'contextStartedAt', 'contextId'], {
  where: `state = 'approved'`,
})
@Index(['topicShareId', 'state', 'createdAt', 'id'])
export class ShareRequest {
  @IdColumn()
  id!: string;

  /** Null when the owner sent this context alone, or removed the topic share after deciding. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => TopicShare, { onDelete: 'SET NULL' })
  topicShareId!: string | null;

  @Column('uuid')
  @ForeignKey(() => Context, { onDelete: 'CASCADE' })
  contextId!: string;

  /** A copy for counting a Space from an index. Set on approval, then by `syncShareRequests`. */
  @Column('uuid', { nullable: true })
  contextSpaceId!: string | null;

  /** A copy, like `contextSpaceId`. */
  @TimestampColumn({ nullable: true })
  contextStartedAt!: Date | null;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  recipientId!: string;

  /** A revoked share becomes `declined`, so that it is never raised again. */
  @Column('enum', { enum: ['pending', 'approved', 'declined'], default: 'pending' })
  state!: 'pending' | 'approved' | 'declined';

  @TimestampColumn({ nullable: true })
  decidedAt!: Date | null;

  /** When the recipient first opened the context. */
  @TimestampColumn({ nullable: true })
  readAt!: Date | null;

  @CreatedAtColumn()
  createdAt!: Date;
}
