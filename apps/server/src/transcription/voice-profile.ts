import { computeDotProduct } from './vectors.js';

const MIN_MATCH_COSINE = 0.92;
const MIN_COSINE_MARGIN = 0.05;

/** Returns the index of the speaker whose voice clearly is the profile's, or null. */
export function matchVoiceProfile(
  profileEmbedding: number[],
  speakerEmbeddings: number[][]
): number | null {
  const cosines = speakerEmbeddings.map(embedding =>
    computeDotProduct(profileEmbedding, embedding)
  );
  const [bestCosine = 0, secondCosine = 0] = cosines.toSorted((left, right) => right - left);
  const isMatch = bestCosine >= MIN_MATCH_COSINE && bestCosine - secondCosine >= MIN_COSINE_MARGIN;
  return isMatch ? cosines.indexOf(bestCosine) : null;
}
