import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { User } from './user.entity.js';

@Entity('voice_profiles')
export class VoiceProfile {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  userId!: string;

  @Column('real', { array: true })
  embedding!: number[];
}
