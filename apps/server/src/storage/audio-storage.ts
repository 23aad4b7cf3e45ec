import { Disk } from 'flydrive';
import { S3Driver } from 'flydrive/drivers/s3';

import type { Config } from '../config.js';
import { DurableFsDriver } from './durable-fs-driver.js';

/** The SDK's three attempts end before the timeout of a job. */
const S3_TIMEOUTS_MS = { connectionTimeout: 5000, socketTimeout: 10_000 };

export function createAudioStorage({ s3, audioDirectory }: Config): Disk {
  if (!s3) {
    return new Disk(new DurableFsDriver(audioDirectory));
  }
  return new Disk(
    new S3Driver({
      ...s3,
      visibility: 'private',
      supportsACL: false,
      forcePathStyle: s3.endpoint !== undefined,
      requestHandler: S3_TIMEOUTS_MS,
      // Several S3-compatible stores do not decode the SDK's default checksum trailers.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
    })
  );
}
