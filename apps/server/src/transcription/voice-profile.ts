import { computeDotProduct } from './vectors.js';

/** Two people on one microphone or telephone line reach a cosine of 0.91. */
const MIN_MATCH_COSINE = 0.92;
const MIN_COSINE_MARGIN = 0.05;

/**
 * Returns the index of the speaker who is both close to the profile and clearly closer than every
 * other speaker, or null. All embeddings have unit length.
 */
export function matchVoiceProfile(
  profileEmbedding: number[],
  speakerEmbeddings: number[][]
): number | null {
  const profile = Float32Array.from(profileEmbedding);
  const cosines = speakerEmbeddings.map(embedding =>
    computeDotProduct(profile, Float32Array.from(embedding))
  );
  const [bestCosine = 0, secondCosine = 0] = cosines.toSorted((left, right) => right - left);
  const isMatch = bestCosine >= MIN_MATCH_COSINE && bestCosine - secondCosine >= MIN_COSINE_MARGIN;
  return isMatch ? cosines.indexOf(bestCosine) : null;
}
