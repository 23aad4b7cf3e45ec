/** The package's own declarations omit file extensions, so NodeNext cannot resolve them. */
declare module 'media-captions' {
  /** Times are in seconds. */
  export interface VTTCue {
    startTime: number;
    endTime: number;
  }

  export type VTTNode =
    | { type: 'text'; data: string }
    | { type: 'v'; voice?: string; children: VTTNode[] }
    | { type: 'b' | 'c' | 'i' | 'lang' | 'rt' | 'ruby' | 'timestamp' | 'u'; children: VTTNode[] };

  export function parseText(text: string, options: { type: 'srt' }): Promise<{ cues: VTTCue[] }>;
  export function tokenizeVTTCue(cue: VTTCue): VTTNode[];
}
