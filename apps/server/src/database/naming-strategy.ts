import { DefaultNamingStrategy } from 'typeorm';

/** Names columns in snake_case, so that SQL needs no quoted identifiers. */
export class SnakeCaseNamingStrategy extends DefaultNamingStrategy {
  override columnName(propertyName: string): string {
    return propertyName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
  }
}
