import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { Context } from './context.entity.js';

@Entity('audio_chunks')
export class AudioChunk {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Context, { onDelete: 'CASCADE' })
  contextId!: string;

  @PrimaryColumn('integer')
  index!: number;

  /** Zero for a chunk that never arrived before a partial finish. */
  @Column('integer')
  byteCount!: number;

  /** SHA-256 of the PCM bytes; also the name of the storage object. */
  @Column('text')
  checksum!: string;
}
