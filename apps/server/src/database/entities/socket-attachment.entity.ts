import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

import { CreatedAtColumn } from '../columns.js';

/** The Socket.IO adapter passes events above 8 KB between processes through this table. */
@Entity('socket_io_attachments')
export class SocketAttachment {
  @PrimaryGeneratedColumn({ type: 'bigint' })
  id!: string;

  @Column('bytea')
  payload!: Buffer;

  @CreatedAtColumn()
  createdAt!: Date;
}
