import { Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { User } from '../accounts/user.entity.js';

/** Marks a deleted context, so that its owner's late uploads get 410 and do not recreate it. */
@Entity('context_tombstones')
export class ContextTombstone {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  ownerId!: string;

  @PrimaryColumn('uuid')
  contextId!: string;
}
