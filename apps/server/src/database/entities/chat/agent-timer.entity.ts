import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { User } from '../accounts/user.entity.js';
import { Chat } from './chat.entity.js';

/** A pending auto-reply. Deleting the row cancels it: its delayed job then does nothing. */
@Entity('agent_timers')
export class AgentTimer {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Chat, { onDelete: 'CASCADE' })
  chatId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  memberId!: string;

  /** The message that started the timer. */
  @Column('integer')
  sequence!: number;
}
