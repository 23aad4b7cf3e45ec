import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

import type { Config } from '../config.js';

export function createAudioStorage(config: Config): Disk {
  return new Disk(new FSDriver({ location: config.audioDirectory, visibility: 'private' }));
}
