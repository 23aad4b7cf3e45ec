import { Check, Column, Entity, ForeignKey, Index } from 'typeorm';

import { CreatedAtColumn, IdColumn } from '../../columns.js';
import { User } from '../accounts/user.entity.js';
import { Workspace } from './workspace.entity.js';

@Entity('spaces')
@Check(`name <> ''`)
export class Space {
  @IdColumn()
  id!: string;

  @Column('uuid')
  @ForeignKey(() => Workspace, { onDelete: 'CASCADE' })
  @Index()
  workspaceId!: string;

  @Column('varchar', { length: 60 })
  name!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => User, { onDelete: 'SET NULL' })
  createdBy!: string | null;

  @CreatedAtColumn()
  createdAt!: Date;
}
