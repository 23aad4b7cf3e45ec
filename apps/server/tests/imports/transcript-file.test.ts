import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { parseTranscriptFile } from '../../src/imports/text/transcript-file.js';

const TIMED_FILE_NAMES = [
  'voice-tags.vtt',
  'name-prefixes.vtt',
  'name-prefixes.srt',
  'name-and-time.txt',
];

const VARIANTS: [string, (content: string) => string][] = [
  ['no change', content => content],
  ['a byte-order mark', content => `\uFEFF${content}`],
  ['Windows line ends', content => content.replaceAll('\n', '\r\n')],
  ['surrounding blank lines', content => `\n \n${content}\n\n`],
  ['a blank line after every line', content => content.replaceAll('\n', '\n\n')],
  ['trailing spaces', content => content.replaceAll('\n', ' \t\n')],
  ['a title line', content => `Weekly sync\n${content}`],
  ['a title line with a time', content => `Weekly Sync 9:15\n\n${content}`],
  ['a title line with a colon', content => `Acme renewal: pricing call\n${content}`],
  ['no-break spaces', content => content.replaceAll(' ', '\u00A0')],
  ['header fields', content => `Meeting: Weekly sync\nDate: 13 January\n\n${content}`],
  ['decomposed accents', content => content.normalize('NFD')],
];

function readFixture(fileName: string) {
  return readFileSync(new URL(`../fixtures/transcripts/${fileName}`, import.meta.url), 'utf8');
}

function parseLines(content: string | Buffer) {
  const { speakers, segments } = parseTranscriptFile(Buffer.from(content));
  return segments.map(segment => [speakers[segment.speakerIndex]?.name, segment.text]);
}

describe.each([...TIMED_FILE_NAMES, 'name-prefixes.txt'])('%s', fileName => {
  it.each(VARIANTS)('gives the same segments with %s', (_name, applyVariant) => {
    expect(parseLines(applyVariant(readFixture(fileName)))).toEqual([
      ['Zoë Müller', 'The café opens at 10:30 and costs < 5 a head.'],
      ['Maya Okafor', "One more thing: I'll send the quote."],
    ]);
  });

  it.each(['latin1', 'utf16le'] as const)('is refused as %s', encoding => {
    expect(() => parseLines(Buffer.from(readFixture(fileName), encoding))).toThrow(
      'save it as UTF-8'
    );
  });
});

describe('parseTranscriptFile', () => {
  it.each(TIMED_FILE_NAMES)('keeps the start times of %s', fileName => {
    const { segments } = parseTranscriptFile(Buffer.from(readFixture(fileName)));

    expect(segments.map(segment => segment.startMs)).toEqual([4000, 69_000]);
  });

  it('gives a line without a name to the previous speaker', () => {
    expect(parseLines('Dana: Hello.\nThe problem is this: cost.\nIt is high.\nBen: Yes.')).toEqual([
      ['Dana', 'Hello.'],
      ['Dana', 'The problem is this: cost.'],
      ['Dana', 'It is high.'],
      ['Ben', 'Yes.'],
    ]);
  });

  it.each(['[1:09] Dana: Hello.', 'Dana (01:09): Hello.'])('reads the time in %j', line => {
    const { segments } = parseTranscriptFile(Buffer.from(line));

    expect(segments).toMatchObject([{ startMs: 69_000, text: 'Hello.' }]);
  });

  it('keeps a cue of zero length', () => {
    expect(parseLines('00:03.000 --> 00:03.000\nDana: Yes.')).toEqual([['Dana', 'Yes.']]);
  });

  it('reads cues that have no blank line between them', () => {
    const content = readFixture('name-prefixes.srt');

    expect(parseLines(content.replaceAll('\n\n', '\n'))).toEqual(parseLines(content));
  });

  it('keeps colons in the paragraph of a lowercase name', () => {
    expect(parseLines('john smith  0:04\nTwo things matter.\nFirst: cost.')).toEqual([
      ['john smith', 'Two things matter.'],
      ['john smith', 'First: cost.'],
    ]);
  });

  it('converts times of day to offsets', () => {
    const content = '[Dana] 14:00:10\nHello.\n\n[Ben] 14:00:15\nHi.';

    const { segments } = parseTranscriptFile(Buffer.from(content));

    expect(segments.map(segment => segment.startMs)).toEqual([0, 5000]);
  });

  it.each([
    ['text without speakers', 'Dear diary\nIt rained.', 'invalid_transcript'],
    ['a cue that ends before it starts', '00:00:09,000 --> 00:00:08,000\nHello.', 'invalid_cue'],
    ['a damaged timing line', '00:00:04,000 --> 00:0x:08,000\nHello.', 'invalid_cue'],
    ['a cue after 4 h', '04:00:04,000 --> 04:00:08,000\nHello.', 'file_too_long'],
    ['more words than fit in 4 h', 'Dana: one two three\n'.repeat(50_000), 'file_too_long'],
  ])('refuses %s', (_name, content, code) => {
    expect(() => parseLines(content)).toThrow(expect.objectContaining({ code }));
  });
});
