import { createPage, type Cursor, type Page } from '../http/pagination.js';

export interface TodoSortKey {
  id: string;
  sortDate: string;
}

/** The cursor of a to-do list holds `sortDate` as midnight UTC. */
export function createTodoPage<Row extends TodoSortKey>(rows: Row[], limit: number): Page<Row> {
  return createPage(rows, limit, row => ({ timestamp: new Date(row.sortDate), id: row.id }));
}

export function getCursorDate(cursor: Cursor | undefined): string | undefined {
  return cursor?.timestamp.toISOString().slice(0, 'YYYY-MM-DD'.length);
}
