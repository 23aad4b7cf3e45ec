import type { TestHandle } from '../test-accounts.js';

export type ScriptedMessage = [minutesAgo: number, author: TestHandle, body: string];

export interface ChatScript {
  handles: [TestHandle, ...TestHandle[]];
  title?: string;
  messages: ScriptedMessage[];
}

/** The scripts' times assume this delay, whatever `AUTO_REPLY_DELAY_MS` is. */
export const SCRIPTED_AUTO_REPLY_DELAY_MS = 120_000;
const MINUTES_PER_DAY = 24 * 60;

export const CHAT_SCRIPTS: ChatScript[] = [
  {
    handles: ['maya', 'theo'],
    messages: [
      [MINUTES_PER_DAY + 95, 'maya', 'Good talk today. I’ll look for a mentor this week.'],
      [MINUTES_PER_DAY + 94, 'theo', 'Thanks, that means a lot.'],
      [48, 'theo', 'In interviews until four, ask away.'],
      [14, 'maya', 'When is the billing migration?'],
      [11, 'maya', 'Perfect, thanks!'],
    ],
  },
  {
    handles: ['jonas', 'maya', 'priya', 'theo'],
    title: 'Acme renewal',
    messages: [
      [MINUTES_PER_DAY + 30, 'jonas', 'Dana confirmed tomorrow’s call.'],
      [MINUTES_PER_DAY + 29, 'jonas', 'Expect pushback on the set-up fee.'],
      [MINUTES_PER_DAY + 22, 'theo', 'If single sign-on comes up, it’s on track for March.'],
      [18, 'maya', 'Just off the call. They’re in if we waive the fee on a two-year term.'],
      [7, 'priya', 'Great news! I’ll move the security review up the roadmap.'],
      [5, 'jonas', 'Drafting the order form now.'],
    ],
  },
  {
    handles: ['priya', 'maya'],
    messages: [
      [3 * MINUTES_PER_DAY + 40, 'priya', 'The onboarding designs are ready for a look.'],
      [3 * MINUTES_PER_DAY + 12, 'maya', 'Love the shorter first step. Let’s ship it.'],
    ],
  },
  {
    handles: ['maya', 'jonas'],
    messages: [
      [MINUTES_PER_DAY + 70, 'maya', 'How did Brightwell go?'],
      [MINUTES_PER_DAY + 55, 'jonas', 'Really well. They want to start with a pilot.'],
      [MINUTES_PER_DAY + 54, 'maya', 'Nice work. Tell me if you want me on the next call.'],
    ],
  },
  {
    handles: ['theo', 'priya'],
    messages: [
      [
        MINUTES_PER_DAY + 20,
        'theo',
        'Lena was strong on Postgres. I’d take her to the next round.',
      ],
      [MINUTES_PER_DAY + 16, 'priya', 'Great, thanks!'],
      [35, 'theo', 'The progress bar is on staging if you want to try it.'],
    ],
  },
  {
    handles: ['jonas', 'priya'],
    messages: [
      [MINUTES_PER_DAY + 180, 'jonas', 'Pipeline numbers are in the board folder.'],
      [MINUTES_PER_DAY + 172, 'priya', 'Got them. They’re on slide six.'],
      [16, 'jonas', 'Harbor asked about offline mode. Can I promise photos too?'],
      [12, 'priya', 'Text only for now. Photos are planned for April.'],
    ],
  },
];
