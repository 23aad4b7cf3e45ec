/** The package's own declarations omit file extensions, so NodeNext cannot resolve them. */
declare module 'media-captions' {
  export class VTTCue {
    constructor(startSec: number, endSec: number, text: string);
  }

  export type VTTNode =
    | { type: 'text'; data: string }
    | { type: 'v'; voice?: string; children: VTTNode[] }
    | { type: 'b' | 'c' | 'i' | 'lang' | 'rt' | 'ruby' | 'timestamp' | 'u'; children: VTTNode[] };

  /** Returns seconds. */
  export function parseVTTTimestamp(timestamp: string): number | null;
  export function tokenizeVTTCue(cue: VTTCue): VTTNode[];
}
