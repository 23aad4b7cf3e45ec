import { Column, PrimaryGeneratedColumn, type ColumnOptions } from 'typeorm';

/** A UUID primary key that PostgreSQL generates when the insert omits it. */
export function IdColumn(): PropertyDecorator {
  return PrimaryGeneratedColumn('uuid');
}

/** Millisecond precision makes the value round-trip through `Date` and page cursors. */
export function TimestampColumn(options: ColumnOptions = {}): PropertyDecorator {
  return Column({ type: 'timestamptz', precision: 3, ...options });
}

export function CreatedAtColumn(): PropertyDecorator {
  return TimestampColumn({ default: () => 'now()' });
}
