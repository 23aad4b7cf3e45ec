import { describe, expect, it } from 'vitest';

import { getTexts, summarizeScript } from './summarize.js';

async function getDecisions(script: string[]) {
  return getTexts((await summarizeScript(script)).decisions);
}

describe('decisions', () => {
  it('words a stated decision as an action', async () => {
    const decisions = await getDecisions(['Ana: Okay, so we decided to move the launch to June.']);

    expect(decisions).toEqual(['Move the launch to June']);
  });

  it('reports the proposal and not the agreement to it', async () => {
    const decisions = await getDecisions([
      'Ana: What if we used the smaller venue?',
      "Ben: Good idea, let's do that.",
    ]);

    expect(decisions).toEqual(['Use the smaller venue']);
  });

  it('omits a rejected proposal not to act', async () => {
    const decisions = await getDecisions([
      'Ana: We will not renew the lease.',
      'Ben: I disagree, the location is good.',
    ]);

    expect(decisions).toEqual([]);
  });

  it('keeps a rule that is stated with "always"', async () => {
    const decisions = await getDecisions(['Ana: We decided that releases always need a reviewer.']);

    expect(decisions).toEqual(['Releases always need a reviewer']);
  });

  it('omits a rejected proposal', async () => {
    const decisions = await getDecisions([
      "Ana: Let's drop the free plan.",
      'Ben: No, it brings in half of our customers.',
    ]);

    expect(decisions).toEqual([]);
  });

  it('omits a proposal that nobody takes up', async () => {
    const decisions = await getDecisions([
      'Ana: We could switch to weekly releases.',
      'Ben: The printer is out of toner.',
    ]);

    expect(decisions).toEqual([]);
  });

  it('keeps only the replacement of a retracted decision', async () => {
    const decisions = await getDecisions([
      "Ana: Let's go with the blue cover.",
      'Ben: Agreed.',
      "Ana: Actually, scrap that, we'll use the photograph instead.",
      'Ben: Fine by me.',
    ]);

    expect(decisions).toEqual(['Use the photograph instead']);
  });

  it('omits a decision that is reversed much later', async () => {
    const digression = Array.from(
      { length: 10 },
      (_value, index) => `Ben: Room ${index} is being painted.`
    );

    const decisions = await getDecisions([
      "Ana: Let's hold the workshop in Leeds.",
      'Ben: Agreed.',
      ...digression,
      "Ana: Change of plan, we'll hold the workshop in York.",
      'Ben: Agreed.',
    ]);

    expect(decisions).toEqual(['Hold the workshop in York']);
  });

  it('omits a report that something is not approved', async () => {
    const decisions = await getDecisions([
      'Ana: So the board has not approved the budget yet.',
      'Ben: Oh.',
    ]);

    expect(decisions).toEqual([]);
  });

  it("omits a seller's terms that nobody has agreed to", async () => {
    const script = ['Dana: What about delivery?', 'Ana: We deliver every Monday at a flat rate.'];

    const { decisions } = await summarizeScript(script, { type: 'sales_call' });

    expect(decisions).toEqual([]);
  });

  it('omits remarks that steer the conversation', async () => {
    const decisions = await getDecisions([
      "Ana: Let's move on to the hiring budget.",
      'Ben: Sounds good.',
    ]);

    expect(decisions).toEqual([]);
  });
});
