import type { TextRange } from '../../retrieval/text/text-ranges.js';

export interface RichText {
  text: string;
  emphasis: TextRange[];
}

export function emphasizeText(text: string): RichText {
  return { text, emphasis: [{ start: 0, end: text.length }] };
}

export function joinRichText(parts: (RichText | string)[], separator = ''): RichText {
  const result: RichText = { text: '', emphasis: [] };
  for (const [index, part] of parts.entries()) {
    const { text, emphasis } = typeof part === 'string' ? { text: part, emphasis: [] } : part;
    result.text += index > 0 ? separator : '';
    const offset = result.text.length;
    result.emphasis.push(
      ...emphasis.map(({ start, end }) => ({ start: start + offset, end: end + offset }))
    );
    result.text += text;
  }
  return result;
}
