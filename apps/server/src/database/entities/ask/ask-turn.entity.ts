import { Check, Column, Entity, ForeignKey, Index } from 'typeorm';

import { SCOPE_KINDS, type ScopeKind } from '../../../retrieval/retrieval.constants.js';
import { CreatedAtColumn, IdColumn } from '../../columns.js';
import { User } from '../accounts/user.entity.js';
import { Workspace } from '../teams/workspace.entity.js';
import { Answer } from './answer.entity.js';

@Entity('ask_turns')
@Index(['userId', 'workspaceId', 'createdAt', 'id'])
@Check(`(scope = 'all') = (scope_id IS NULL)`)
export class AskTurn {
  @IdColumn()
  id!: string;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId!: string;

  @Column('uuid')
  @ForeignKey(() => Workspace, { onDelete: 'CASCADE' })
  workspaceId!: string;

  @Column('enum', { enum: SCOPE_KINDS })
  scope!: ScopeKind;

  /** A Space or context id. The turn outlives both, so it is no foreign key. */
  @Column('uuid', { nullable: true })
  scopeId!: string | null;

  @Column('text')
  question!: string;

  @Column('uuid', { unique: true })
  @ForeignKey(() => Answer, { onDelete: 'CASCADE' })
  answerId!: string;

  @CreatedAtColumn()
  createdAt!: Date;
}
