import { Column, Entity, ForeignKey, Index } from 'typeorm';

import { CreatedAtColumn, IdColumn } from '../../columns.js';
import { User } from '../accounts/user.entity.js';

@Entity('workspaces')
@Index(['ownerId'], { unique: true, where: 'is_personal' })
export class Workspace {
  @IdColumn()
  id!: string;

  @Column('varchar', { length: 60 })
  name!: string;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @Index()
  ownerId!: string;

  @Column('boolean', { default: false })
  isPersonal!: boolean;

  @CreatedAtColumn()
  createdAt!: Date;
}
