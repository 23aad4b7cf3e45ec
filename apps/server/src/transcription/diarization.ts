import type { Diarization, SpeechPiece } from './transcription.types.js';
import { averageVectors, computeDotProduct, normalizeVector } from './vectors.js';

const MAX_SPEAKER_COUNT = 8;
const SAME_SPEAKER_COSINE = 0.68;

export function diarizePieces(pieces: SpeechPiece[]): Diarization {
  const clusters: Float32Array[][] = [];
  const centroids: Float32Array[] = [];
  const segments = pieces.map(({ startMs, endMs, text, voiceFeatures }) => {
    const embedding = normalizeVector(Float32Array.from(voiceFeatures));
    const cosines = centroids.map(centroid => computeDotProduct(centroid, embedding));
    const bestCosine = Math.max(...cosines);
    const isNewSpeaker = bestCosine < SAME_SPEAKER_COSINE && clusters.length < MAX_SPEAKER_COUNT;
    const speakerIndex = isNewSpeaker ? clusters.length : cosines.indexOf(bestCosine);
    const cluster = (clusters[speakerIndex] ??= []);
    cluster.push(embedding);
    centroids[speakerIndex] = normalizeVector(averageVectors(cluster));
    return { speakerIndex, startMs, endMs, text };
  });
  return { speakerEmbeddings: centroids.map(centroid => [...centroid]), segments };
}
