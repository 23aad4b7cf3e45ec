import { Column, Entity, ForeignKey, Index } from 'typeorm';

import { IdColumn, TimestampColumn } from '../../columns.js';
import { User } from './user.entity.js';

@Entity('sessions')
export class Session {
  @IdColumn()
  id!: string;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @Index()
  userId!: string;

  /** SHA-256 of the session token. */
  @Column('text', { unique: true })
  tokenHash!: string;

  @TimestampColumn()
  lastUsedAt!: Date;
}
