import pg from 'pg';

const MAX_STATEMENT_COUNT = 200;
/** Statements with more parameters are bulk inserts, whose text rarely repeats. */
const MAX_PARAMETER_COUNT = 10;

/**
 * Runs parameterized queries as prepared statements, for which TypeORM has no option. Parsing and
 * planning are otherwise about half of the database time of a list call.
 */
export class PreparingClient extends pg.Client {
  private readonly statementNames = new Map<string, string>();

  // `never` is the only return type that fits every overload.
  override query(statement: unknown, ...rest: unknown[]): never {
    const name = isPreparable(statement, rest[0]) && this.getStatementName(statement);
    const query = name ? { name, text: statement } : statement;
    return super.query(query as pg.QueryConfig, ...(rest as [])) as never;
  }

  private getStatementName(sql: string): string | undefined {
    const { statementNames } = this;
    if (!statementNames.has(sql) && statementNames.size < MAX_STATEMENT_COUNT) {
      statementNames.set(sql, `statement_${statementNames.size}`);
    }
    return statementNames.get(sql);
  }
}

function isPreparable(statement: unknown, values: unknown): statement is string {
  return (
    typeof statement === 'string' &&
    Array.isArray(values) &&
    values.length > 0 &&
    values.length <= MAX_PARAMETER_COUNT &&
    // The best plan of a text search depends on how frequent its terms are.
    !statement.includes('@@')
  );
}
