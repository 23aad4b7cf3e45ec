import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { parseTranscriptFile } from '../../src/imports/text/transcript-file.js';

const TIMED_FILE_NAMES = [
  'voice-tags.vtt',
  'name-prefixes.vtt',
  'name-prefixes.srt',
  'name-and-time.txt',
  'name-above-time.txt',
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

function parseStartTimes(content: string) {
  return parseTranscriptFile(Buffer.from(content)).segments.map(segment => segment.startMs);
}

describe.each([...TIMED_FILE_NAMES, 'name-prefixes.txt', 'name-above-text.txt'])('%s', fileName => {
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

describe.each([
  ['otter.txt', [4000, 69_000, 300_000]],
  ['teams.txt', [4000, 69_000, 300_000]],
  ['teams-cues.txt', [4000, 69_000, 300_000]],
  ['zoom.txt', [0, 65_000, 296_000]],
  ['meet.txt', [0, 2000, 300_000]],
])('exporters/%s', (fileName, expectedStartTimes) => {
  const content = readFixture(`exporters/${fileName}`);

  it('gives the speech without headers, status lines or footers', () => {
    expect(parseLines(content)).toEqual([
      ['Dana Reyes', 'The fee is too high.'],
      ['Maya Okafor', "I'll send a new quote."],
      ['Dana Reyes', 'Thank you.'],
    ]);
  });

  it('gives the start times as offsets', () => {
    expect(parseStartTimes(content)).toEqual(expectedStartTimes);
  });
});

describe('parseTranscriptFile', () => {
  it.each(TIMED_FILE_NAMES)('keeps the start times of %s', fileName => {
    expect(parseStartTimes(readFixture(fileName))).toEqual([4000, 69_000]);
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

  it('keeps colons in a paragraph under a name', () => {
    expect(parseLines('Dana:\nTwo things matter.\nFirst: cost.\nBen:\nYes.')).toEqual([
      ['Dana', 'Two things matter.'],
      ['Dana', 'First: cost.'],
      ['Ben', 'Yes.'],
    ]);
  });

  it('keeps speech that ends like a status line', () => {
    expect(parseLines('Dana  0:04\nI have just started transcription')).toEqual([
      ['Dana', 'I have just started transcription'],
    ]);
  });

  it('keeps a line that ends with a colon under a timed heading', () => {
    expect(parseLines('Dana  0:04\nFirst:\nCost.\nBen  0:09\nYes.')).toEqual([
      ['Dana', 'First:'],
      ['Dana', 'Cost.'],
      ['Ben', 'Yes.'],
    ]);
  });

  it.each([
    ['Dana from Acme  0:12', 'Dana from Acme'],
    ['Reyes, Dana (Guest)  0:12', 'Reyes, Dana (Guest)'],
    ['[the big meeting room] 0:12', 'the big meeting room'],
    ['Dana (00:12):', 'Dana'],
    ['Dana: (00:12)', 'Dana'],
    ['00:00:12 Speaker 2', 'Speaker 2'],
  ])('reads the heading %j', (heading, name) => {
    const content = `Ben  0:04\nHello.\n\n${heading}\nHi.`;

    expect(parseLines(content)).toEqual([
      ['Ben', 'Hello.'],
      [name, 'Hi.'],
    ]);
  });

  it('reads a bare time within a turn as the start of the next paragraph', () => {
    const content = 'Dana (00:04):\nHello.\n\n(01:09)\nOne more thing.\n\nBen (02:00):\nYes.';

    expect(parseStartTimes(content)).toEqual([4000, 69_000, 120_000]);
  });

  it('keeps estimated times before the next time that the file gives', () => {
    const content = `Dana  0:04\n${'word '.repeat(20)}\nSecond line.\nBen  0:06\nYes.`;

    const startTimes = parseStartTimes(content);

    expect(startTimes).toEqual(startTimes.toSorted((left, right) => left - right));
  });

  it('continues times of day past midnight', () => {
    const content = '[Dana] 23:59:55\nHello.\n\n[Ben] 00:00:05\nHi.';

    expect(parseStartTimes(content)).toEqual([0, 10_000]);
  });

  it('splits a cue that holds two voices', () => {
    expect(parseLines('00:03.000 --> 00:05.000\n<v Dana>Ready?</v>\n<v Ben>Yes.</v>')).toEqual([
      ['Dana', 'Ready?'],
      ['Ben', 'Yes.'],
    ]);
  });

  it('reads a cue with 20,000 unclosed tags', () => {
    const content = `00:03.000 --> 00:05.000\n<v Dana>${'<b>'.repeat(20_000)}Yes.`;

    expect(parseLines(content)).toEqual([['Dana', 'Yes.']]);
  });

  it.each([
    ['text without speakers', 'Dear diary\nIt rained.', 'invalid_transcript'],
    ['a cue that ends before it starts', '00:00:09,000 --> 00:00:08,000\nHello.', 'invalid_cue'],
    ['a damaged timing line', '00:00:04,000 --> 00:0x:08,000\nHello.', 'invalid_cue'],
    ['a cue after 4 h', '04:00:04,000 --> 04:00:08,000\nHello.', 'file_too_long'],
    ['more than 100,000 lines', `Dana: Hello.${'\n'.repeat(100_000)}`, 'file_too_long'],
    ['more words than fit in 4 h', 'Dana: one two three\n'.repeat(50_000), 'file_too_long'],
  ])('refuses %s', (_name, content, code) => {
    expect(() => parseLines(content)).toThrow(expect.objectContaining({ code }));
  });
});
