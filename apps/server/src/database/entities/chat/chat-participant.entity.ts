import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { User } from '../accounts/user.entity.js';
import { Chat } from './chat.entity.js';

@Entity('chat_participants')
export class ChatParticipant {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Chat, { onDelete: 'CASCADE' })
  chatId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @Index()
  userId!: string;

  /** The first message that this participant can read. */
  @Column('integer', { default: 1 })
  firstSequence!: number;

  @Column('integer', { default: 0 })
  lastReadSequence!: number;

  /** A chat without messages is listed only for the participants who started it. */
  @Column('boolean', { default: false })
  isInitiator!: boolean;
}
