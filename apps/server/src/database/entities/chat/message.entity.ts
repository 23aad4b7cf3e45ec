import { Column, Entity, ForeignKey, Index, Unique } from 'typeorm';

import type { Mention } from '../../../chat/message.schemas.js';
import { IdColumn, TimestampColumn } from '../../columns.js';
import { User } from '../accounts/user.entity.js';
import { Answer } from '../ask/index.js';
import { Chat } from './chat.entity.js';

@Entity('messages')
@Unique(['chatId', 'sequence'])
@Unique(['authorId', 'chatId', 'isAgent', 'clientId'])
export class Message {
  @IdColumn()
  id!: string;

  @Column('uuid')
  @ForeignKey(() => Chat, { onDelete: 'CASCADE' })
  chatId!: string;

  /** Counts from 1 in each chat. */
  @Column('integer')
  sequence!: number;

  /** The sender's idempotency key. An agent uses the id of the message that triggered it. */
  @Column('text')
  clientId!: string;

  /** The member who typed it, or whose agent did. Null after that account's deletion. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => User, { onDelete: 'SET NULL' })
  authorId!: string | null;

  @Column('boolean', { default: false })
  isAgent!: boolean;

  /** Empty for an agent, whose text is resolved from `answerId` for each viewer. */
  @Column('text')
  body!: string;

  @Column('jsonb', { default: [] })
  mentions!: Mention[];

  /** The author's time zone, against which an agent resolves "yesterday". */
  @Column('text', { default: 'UTC' })
  timeZone!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => Answer, { onDelete: 'SET NULL' })
  @Index({ where: 'answer_id IS NOT NULL' })
  answerId!: string | null;

  @TimestampColumn()
  createdAt!: Date;
}
