import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { TimestampColumn } from '../../columns.js';
import { User } from '../accounts/user.entity.js';

/** One user's requests for one action in the current window. */
@Entity('rate_limit_counters')
export class RateLimitCounter {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId!: string;

  @PrimaryColumn('text')
  action!: string;

  @Column('integer')
  hitCount!: number;

  @TimestampColumn()
  resetsAt!: Date;
}
