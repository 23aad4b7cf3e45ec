import TinyQueue from 'tinyqueue';
import { sumValues } from './sequences.js';
import { computeDotProduct, computeSquaredDistance } from './vectors.js';
import { estimateSamplingNoise, poolVoices, type Voice } from './voice.js';

interface Cluster extends Voice {
  /** The expected squared distance from the speaker's true mean. */
  uncertainty: number;
}

interface ClusterPair {
  left: Cluster;
  right: Cluster;
  /** Ward's criterion, which orders the merges. */
  mergeCost: number;
  /** The part of the squared distance that sampling noise cannot explain. */
  separation: number;
}

const MAX_SPEAKER_COUNT = 8;
/** Embeddings of shorter speech describe the words more than the voice. */
const MIN_RELIABLE_SPEECH_MS = 800;
const MIN_SPEAKER_SEPARATION = 0.14;
const NOISE_MARGIN_FACTOR = 1.3;
/** The squared length of the mean embedding of one speaker's varied speech. */
const VARIED_SPEECH_SQUARED_LENGTH = 0.74;

/** A cluster below either size may be a laugh or a mumble, and needs a larger separation. */
const MINOR_CLUSTER = { speechMs: 4000, speechShare: 0.02, minSeparation: 0.25 };

const BATCH_SIZE = 100;
const CARRIED_CLUSTER_COUNT = 32;

/**
 * Returns one pooled voice per speaker, by agglomerative clustering. Voices enter in batches beside
 * a fixed number of carried clusters, so the cost is linear in the recording's length.
 */
export function clusterVoices(voices: Voice[]): Voice[] {
  const reliableVoices = voices.filter(voice => voice.speechMs >= MIN_RELIABLE_SPEECH_MS);
  if (reliableVoices.length === 0) return [poolVoices(voices)];

  let clusters: Cluster[] = [];
  for (let index = 0; index < reliableVoices.length; index += BATCH_SIZE) {
    const batch = reliableVoices.slice(index, index + BATCH_SIZE).map(createCluster);
    clusters = mergeClusters([...clusters, ...batch], {
      minCount: CARRIED_CLUSTER_COUNT,
      maxCount: CARRIED_CLUSTER_COUNT,
    });
  }
  const candidates = mergeClusters(clusters, { minCount: 1, maxCount: CARRIED_CLUSTER_COUNT });
  return mergeClusters(dropMinorClusters(candidates), { minCount: 1, maxCount: MAX_SPEAKER_COUNT });
}

/** Merges clusters of one speaker down to `minCount`, and any clusters down to `maxCount`. */
function mergeClusters(
  initialClusters: Cluster[],
  limits: { minCount: number; maxCount: number }
): Cluster[] {
  const clusters = new Set<Cluster>();
  const pairs = new TinyQueue<ClusterPair>([], compareMergePriority);
  const addCluster = (cluster: Cluster): void => {
    for (const other of clusters) pairs.push(createPair(other, cluster));
    clusters.add(cluster);
  };
  initialClusters.forEach(addCluster);

  while (clusters.size > limits.minCount) {
    const pair = pairs.pop()!;
    // The queue still holds the pairs of clusters that were merged earlier.
    if (!clusters.has(pair.left) || !clusters.has(pair.right)) continue;
    if (!isSameSpeaker(pair) && clusters.size <= limits.maxCount) break;

    clusters.delete(pair.left);
    clusters.delete(pair.right);
    addCluster(createCluster(poolVoices([pair.left, pair.right])));
  }
  return [...clusters];
}

/** Orders the pairs of one speaker first, and each group by ascending `mergeCost`. */
function compareMergePriority(first: ClusterPair, second: ClusterPair): number {
  const groupOrder = Number(isSameSpeaker(second)) - Number(isSameSpeaker(first));
  return groupOrder || first.mergeCost - second.mergeCost;
}

function isSameSpeaker(pair: ClusterPair): boolean {
  return pair.separation < MIN_SPEAKER_SEPARATION;
}

function createPair(left: Cluster, right: Cluster): ClusterPair {
  const distance = computeSquaredDistance(left.embedding, right.embedding);
  return {
    left,
    right,
    mergeCost: distance / (estimateSamplingNoise(left) + estimateSamplingNoise(right)),
    separation: distance - NOISE_MARGIN_FACTOR * (left.uncertainty + right.uncertainty),
  };
}

function createCluster(voice: Voice): Cluster {
  // Repeating one phrase adds duration but no information; an unusually long mean reveals that.
  const excessLength =
    computeDotProduct(voice.embedding, voice.embedding) - VARIED_SPEECH_SQUARED_LENGTH;
  return { ...voice, uncertainty: Math.max(estimateSamplingNoise(voice), excessLength) };
}

function dropMinorClusters(clusters: Cluster[]): Cluster[] {
  const totalSpeechMs = sumValues(clusters.map(cluster => cluster.speechMs));
  const minorSpeechMs = Math.max(MINOR_CLUSTER.speechMs, MINOR_CLUSTER.speechShare * totalSpeechMs);
  const majorClusters = clusters.filter(cluster => cluster.speechMs >= minorSpeechMs);
  const isDistinct = (cluster: Cluster): boolean =>
    majorClusters.every(
      major => createPair(cluster, major).separation >= MINOR_CLUSTER.minSeparation
    );
  return clusters.filter(cluster => majorClusters.includes(cluster) || isDistinct(cluster));
}
