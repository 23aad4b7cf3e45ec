import { Column, Entity, ForeignKey, Index } from 'typeorm';

import type { Query } from '../../../ask/questions/query.types.js';
import type { TextRange } from '../../../retrieval/text/text-ranges.js';
import { IdColumn } from '../../columns.js';
import { User } from '../accounts/user.entity.js';
import { Workspace } from '../teams/workspace.entity.js';

/** Everything that derives from the cited contexts, and is erased with them. */
export interface AnswerContent {
  text: string;
  emphasis: TextRange[];
  suggestions: string[];
  /** The parsed question, which a follow-up question extends. */
  query: Query;
}

/** The answer of an AskTurn or of an agent's Message. Read it through `resolveAnswers` only. */
@Entity('answers')
export class Answer {
  @IdColumn()
  id!: string;

  @Column('uuid')
  @ForeignKey(() => Workspace, { onDelete: 'CASCADE' })
  @Index()
  workspaceId!: string;

  /** The asker, or the agent's member. */
  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @Index()
  userId!: string;

  @Column('boolean')
  isAgent!: boolean;

  /** True when the member let the agent quote their contexts to readers without access. */
  @Column('boolean')
  hasConsent!: boolean;

  /** Null once a cited context is deleted. */
  @Column('jsonb', { nullable: true })
  content!: AnswerContent | null;
}
