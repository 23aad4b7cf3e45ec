import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { ensureModels } from '../../scripts/models/ensure-models.js';
import { listClips } from './clips.js';
import { evaluateSet, type SetScores } from './evaluate-set.js';
import { loadDefaultTranscriber } from './load-default-transcriber.js';

const [dataArgument] = process.argv.slice(2);
if (!dataArgument) {
  console.error('Usage: npm run evaluate:transcription -- <data directory>');
  process.exit(1);
}
const dataDirectory = path.resolve(process.env.INIT_CWD ?? '.', dataArgument);

await ensureModels();
const transcriber = await loadDefaultTranscriber({
  recognizerDirectory: process.env.SPEECH_MODEL_DIRECTORY,
});

const scoresBySet: Record<string, SetScores> = {};
for (const entry of await readdir(dataDirectory, { withFileTypes: true })) {
  if (entry.isFile()) continue;
  const clips = await listClips(path.join(dataDirectory, entry.name));
  console.error(`Scoring ${entry.name} (${clips.length} clips)`);
  scoresBySet[entry.name] = await evaluateSet(transcriber, clips);
}
console.table(scoresBySet);
