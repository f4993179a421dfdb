// Plain JavaScript, because a worker thread loads its file without the TypeScript loader.
import { parentPort, workerData } from 'node:worker_threads';
import decode from 'heic-decode';
import jpeg from 'jpeg-js';

const quality = 85;
const { photo, maxPixels } = workerData;

const [image] = await decode.all({ buffer: photo });
const fits = image.width * image.height <= maxPixels;
parentPort.postMessage(
  fits ? jpeg.encode(await image.decode(), quality).data : null,
);
