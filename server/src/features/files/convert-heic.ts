import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal } from '#platform/http/refusal';

/** Recent iPhones save 24 unless told otherwise. */
const megapixels = 25;
const timeoutMs = 30_000;
const maxWaiting = 8;

async function convertInWorker(photo: Buffer): Promise<Buffer> {
  const worker = new Worker(new URL('./heic-worker.js', import.meta.url), {
    workerData: { photo, maxPixels: megapixels * 1e6 },
    execArgv: [],
    // The decoder prints its complaints, which would break up the JSON log.
    stdout: true,
  });
  const answer = once(worker, 'message', {
    signal: AbortSignal.timeout(timeoutMs),
  }) as Promise<[Uint8Array | null]>;
  const [jpeg] = await answer
    .catch(() => {
      throw new Refusal(415, 'photo_unreadable');
    })
    .finally(() => worker.terminate());
  if (!jpeg)
    throw new Refusal(413, 'photo_too_large', { values: { megapixels } });
  return Buffer.from(jpeg);
}

let lastInLine: Promise<unknown> = Promise.resolve();
let waiting = 0;

/** A photo takes seconds and hundreds of megabytes, so photos are converted off the main thread, one at a time. */
export async function convertHeicToJpeg(photo: Buffer): Promise<Buffer> {
  if (waiting >= maxWaiting) throw new Refusal(429, 'photos_busy');
  const converting = lastInLine.then(() => convertInWorker(photo));
  waiting++;
  lastInLine = Promise.allSettled([converting]).then(() => waiting--);
  return converting;
}
