import { describe, expect, it } from 'vitest';
import { matchVoiceProfile } from '../../src/transcription/voice-profile.js';

function matchSpeakersWithCosines(cosines: number[]) {
  const speakerEmbeddings = cosines.map(cosine => [cosine, Math.sqrt(1 - cosine ** 2)]);
  return matchVoiceProfile([1, 0], speakerEmbeddings);
}

describe('matchVoiceProfile', () => {
  it('returns the speaker who is close and clearly closest', () => {
    expect(matchSpeakersWithCosines([0.7, 0.95])).toBe(1);
  });

  it('rejects a voice that is only similar', () => {
    expect(matchSpeakersWithCosines([0.91, 0.6])).toBeNull();
  });

  it('rejects two close speakers without a clear margin', () => {
    expect(matchSpeakersWithCosines([0.95, 0.93])).toBeNull();
  });

  it('returns null without speakers', () => {
    expect(matchSpeakersWithCosines([])).toBeNull();
  });
});
