import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { RATINGS, type Rating } from '../../../citations/answer.constants.js';
import { User } from '../accounts/user.entity.js';
import { Answer } from './answer.entity.js';

@Entity('answer_ratings')
export class AnswerRating {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Answer, { onDelete: 'CASCADE' })
  answerId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @Index()
  userId!: string;

  @Column('enum', { enum: RATINGS })
  rating!: Rating;
}
