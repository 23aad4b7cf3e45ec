import { Check, Column, Entity, ForeignKey, Generated, Index } from 'typeorm';

import {
  CONTEXT_SOURCES,
  CONTEXT_STATUSES,
  FAILURE_REASONS,
  MAX_TITLE_LENGTH,
  type ContextSource,
  type ContextStatus,
  type FailureReason,
} from '../../../contexts/context.constants.js';
import {
  CONVERSATION_TYPES,
  type ConversationType,
} from '../../../summarization/conversation-types.js';
import { IdColumn, TimestampColumn } from '../../columns.js';
import { User } from '../accounts/user.entity.js';
import { Space } from '../teams/space.entity.js';
import { Workspace } from '../teams/workspace.entity.js';

@Entity('contexts')
@Index(['workspaceId', 'startedAt', 'id'])
@Index(['ownerId', 'workspaceId', 'startedAt', 'id'])
@Index(['workspaceId', 'ownerId', 'startedAt', 'id'], { where: 'needs_speaker_confirmation' })
@Index(['spaceId', 'startedAt', 'id'])
@Index(['spaceId', 'ownerId', 'startedAt'])
@Check(`title <> ''`)
@Check(`(status = 'failed') = (failure_reason IS NOT NULL)`)
export class Context {
  @IdColumn()
  id!: string;

  @Column('uuid')
  @ForeignKey(() => Workspace, { onDelete: 'RESTRICT' })
  workspaceId!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => Space, { onDelete: 'SET NULL' })
  spaceId!: string | null;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'RESTRICT' })
  ownerId!: string;

  @Column('varchar', { length: MAX_TITLE_LENGTH, default: 'New conversation' })
  title!: string;

  @Column('boolean', { default: false })
  isTitleEdited!: boolean;

  @Column('enum', { enum: CONVERSATION_TYPES, default: 'meeting' })
  type!: ConversationType;

  @Column('enum', { enum: CONTEXT_STATUSES, default: 'recording' })
  status!: ContextStatus;

  @Column('enum', { enum: FAILURE_REASONS, nullable: true })
  failureReason!: FailureReason | null;

  @Column('enum', { enum: CONTEXT_SOURCES, default: 'capture' })
  source!: ContextSource;

  @TimestampColumn()
  startedAt!: Date;

  @Column('text')
  timeZone!: string;

  @Column('integer', { default: 0 })
  durationSec!: number;

  /** The storage prefix of the context's audio objects. */
  @Column('uuid')
  @Generated('uuid')
  audioKey!: string;

  @Column('text', { array: true, default: '{}' })
  topicTags!: string[];

  /** Readable by the owner alone. */
  @Column('text', { default: '' })
  note!: string;

  @Column('boolean', { default: true })
  isPrivate!: boolean;

  /** True until the owner sets `isPrivate`. */
  @Column('boolean', { default: true })
  isPrivacyAuto!: boolean;

  /** The total that the finish request declared; null until then. */
  @Column('integer', { nullable: true })
  chunkCount!: number | null;

  @Column('integer', { default: 0 })
  receivedChunkCount!: number;

  /** The arrival of the latest chunk, or the creation time before the first chunk. */
  @TimestampColumn({ default: () => 'now()' })
  lastUploadAt!: Date;

  /** The first chunk that is not transcribed yet. */
  @Column('integer', { default: 0 })
  nextChunkIndex!: number;

  /** Audio after this offset carries over into the next transcription job. */
  @Column('integer', { default: 0 })
  transcribedUntilMs!: number;

  /** True once the speakers and segments are stored. */
  @Column('boolean', { default: false })
  hasTranscript!: boolean;

  /** True while no evidence says which speaker is the owner. */
  @Column('boolean', { default: false })
  needsSpeakerConfirmation!: boolean;

  /** True between a type change and the regeneration of the summary points. */
  @Column('boolean', { default: false })
  isSummaryPending!: boolean;

  /** Source segments of summary points that the owner removed; regeneration skips them. */
  @Column('uuid', { array: true, default: '{}' })
  dismissedSegmentIds!: string[];

  @TimestampColumn({ nullable: true })
  readyAt!: Date | null;
}
