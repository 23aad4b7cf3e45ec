declare module 'xcode' {
  /** `hash.project.objects` maps an `isa` to its objects by id. */
  export function project(path: string): {
    parseSync(): { hash: { project: { objects: Record<string, Record<string, unknown>> } } };
  };
}
