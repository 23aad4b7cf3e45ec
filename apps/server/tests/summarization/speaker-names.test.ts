import { describe, expect, it } from 'vitest';

import { inferSpeakerNames } from '../../src/summarization/speaker-names.js';
import { parseSegments } from './summarize.js';

function inferNames(script: string[], knownNames: string[] = []) {
  const segments = parseSegments(script.map(entry => `Speaker ${entry}`));
  return Object.fromEntries(inferSpeakerNames(segments, knownNames));
}

describe('inferSpeakerNames', () => {
  it.each([
    "Hi, I'm Dana.",
    'My name is Dana and I run support.',
    'Hello, this is Dana from Acme.',
    'Dana here.',
    'hi my name is dana',
  ])('reads the self-introduction "%s"', text => {
    expect(inferNames([`1: ${text}`])).toEqual({ 'Speaker 1': 'Dana' });
  });

  it.each([
    'Maya, what about you?',
    'What do you think, Maya?',
    'Over to you, Maya.',
    'maya what about you',
  ])('names the speaker who answers "%s"', text => {
    const names = inferNames([`1: ${text}`, '2: I finished the search page.'], ['Maya Okafor']);

    expect(names).toEqual({ 'Speaker 2': 'Maya Okafor' });
  });

  it.each([
    ['a full stop after the name', ['3: No news.', '1: Maya.', '1: What about you?']],
    ['a late full stop', ['1: I will call them on Monday, Maya.', '1: What about you?']],
    ['a comma splice', ['1: I will call them on Monday, Maya, what about you?']],
  ])('names the speaker who answers an address with %s', (_kind, address) => {
    const names = inferNames([...address, '2: I finished the search page.'], ['Maya Okafor']);

    expect(names).toEqual({ 'Speaker 2': 'Maya Okafor' });
  });

  it.each([
    ['an adjective', ["1: I'm Canadian.", "2: I'm Sorry."]],
    ['a one-word sentence', ['1: Pastry?', '2: All done.', '1: Wonderful.', '2: Thanks.']],
    ['the name of a business', ['1: Hello, this is Tyler Valley National Bank.']],
    ['a possessive', ["1: I'm Maya's manager."]],
    ['a mention', ['1: Did Maya send the report?', '2: Not yet.']],
    ['a name in a list', ['1: Did you invite Theo, Maya, and Priya?', '2: Not yet.']],
    ['an introduction of somebody else', ['1: Hi everyone, this is Maya, our new designer.']],
    ['a quoted introduction', ["1: She said, I'm Maya."]],
    [
      'an answer on behalf of the addressee',
      ['1: Maya, are you there?', "2: She's at the dentist."],
    ],
    ['one name claimed by two speakers', ["1: I'm Maya.", "2: I'm Maya."]],
    [
      'one speaker answering to two names',
      ['1: Maya, any news?', '2: None.', '1: Theo, any news?', '2: None.'],
    ],
  ])('infers nothing from %s', (_kind, script) => {
    expect(inferNames(script, ['Maya Okafor', 'Theo Lind'])).toEqual({});
  });

  it('finds an address late in a long transcript', () => {
    const remarks = Array.from(
      { length: 500 },
      (_value, index) => `${(index % 2) + 1}: It is late.`
    );

    const names = inferNames(
      [...remarks, '1: Maya, what about you?', '2: I finished the page.'],
      ['Maya']
    );

    expect(names).toEqual({ 'Speaker 2': 'Maya' });
  });

  it('keeps the spoken name when two known names share it', () => {
    expect(inferNames(["1: I'm Maya."], ['Maya Okafor', 'Maya Chen'])).toEqual({
      'Speaker 1': 'Maya',
    });
  });

  it('does not match a known name with a different surname', () => {
    expect(inferNames(["1: I'm Maya Chen."], ['Maya Okafor'])).toEqual({
      'Speaker 1': 'Maya Chen',
    });
  });

  it('matches a known name regardless of accents', () => {
    expect(inferNames(["1: I'm Zoe."], ['Zoë Hart'])).toEqual({ 'Speaker 1': 'Zoë Hart' });
  });
});
