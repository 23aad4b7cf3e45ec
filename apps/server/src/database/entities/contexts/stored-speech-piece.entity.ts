import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import type { SpeechPiece } from '../../../transcription/transcription.types.js';
import { Context } from './context.entity.js';

/** The output of a chunk job. Finalization replaces the pieces with speakers and segments. */
@Entity('speech_pieces')
export class StoredSpeechPiece implements SpeechPiece {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Context, { onDelete: 'CASCADE' })
  contextId!: string;

  @PrimaryColumn('integer')
  startMs!: number;

  @Column('integer')
  endMs!: number;

  @Column('text')
  text!: string;

  @Column('bytea')
  voiceFeatures!: Buffer;
}
