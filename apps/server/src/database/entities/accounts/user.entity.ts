import { Column, Entity, Unique } from 'typeorm';

import { AVATAR_COLORS, type AvatarColor } from '../../../auth/avatar-colors.js';
import { CreatedAtColumn, IdColumn } from '../../columns.js';

@Entity('users')
@Unique(['issuer', 'subject'])
export class User {
  @IdColumn()
  id!: string;

  @Column('text')
  issuer!: string;

  @Column('text')
  subject!: string;

  /** Lowercase. */
  @Column('text', { unique: true })
  handle!: string;

  @Column('text')
  displayName!: string;

  @Column('enum', { enum: AVATAR_COLORS })
  avatarColor!: AvatarColor;

  @CreatedAtColumn()
  createdAt!: Date;
}
