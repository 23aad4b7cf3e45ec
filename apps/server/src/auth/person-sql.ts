/** A `Person` as a JSON value. `userAlias` is an alias of `users`, never user input. */
export function buildPersonJson(userAlias: string): string {
  return `json_build_object(
    'id', ${userAlias}.id, 'handle', ${userAlias}.handle,
    'displayName', ${userAlias}.display_name, 'avatarColor', ${userAlias}.avatar_color
  )`;
}

/** A `Person` as columns. */
export function buildPersonColumns(userAlias: string): string {
  return `${userAlias}.id, ${userAlias}.handle, ${userAlias}.display_name AS "displayName",
    ${userAlias}.avatar_color AS "avatarColor"`;
}
