import {
  heicMimes,
  maxFileMegabytes,
  storedMimes,
} from '@mendshift/contract/files';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import { z } from 'zod';
import { Refusal } from '#platform/http/refusal';
import { convertHeicToJpeg } from './convert-heic';

interface Upload {
  name: string;
  mime: string;
  content: Buffer;
}

/** Phones percent-encode a file's name and browsers escape its quotes, so the app sends it first as a field of its own. */
const nameField = z.object({ value: z.string().min(1) });

async function receive(
  request: FastifyRequest,
): Promise<Omit<Upload, 'mime'> | undefined> {
  if (!request.isMultipart()) return undefined;
  const { RequestFileTooLargeError } = request.server.multipartErrors;
  try {
    const part = await request.file();
    if (!part?.filename) return undefined;
    const name =
      nameField.safeParse(part.fields.name).data?.value ?? part.filename;
    const content = await part.toBuffer();
    // toBuffer misses a file that is cut off exactly where a chunk ends.
    if (part.file.truncated) throw new RequestFileTooLargeError();
    return { name, content };
  } catch (error) {
    if (error instanceof RequestFileTooLargeError)
      throw new Refusal(413, 'file_too_large', {
        values: { megabytes: maxFileMegabytes },
      });
    throw new Refusal(400, 'unreadable_request');
  }
}

const maxStemLength = 150;
const knownEnding = /\.(pdf|jpe?g|png|webp|hei[cf])$/i;

/** The name as given, but always ending in what the content is, so that a saved copy opens in the right program. */
function nameFor(given: string, extension: string): string {
  const name = given
    .replace(/[\p{Control}\p{Bidi_Control}\p{Surrogate}]/gu, '')
    .trim()
    .normalize();
  const ending = knownEnding.exec(name)?.[1] ?? '';
  const stem = Array.from(name.replace(knownEnding, ''))
    .slice(0, maxStemLength)
    .join('');
  const endsRight = ending.toLowerCase().replace('jpeg', 'jpg') === extension;
  return `${stem}.${endsRight ? ending : extension}`;
}

/** The request's file, in a form that the verifier's browser can show. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const received = await receive(request);
  if (!received) throw new Refusal(400, 'file_missing');
  const { name, content } = received;
  if (content.length === 0) throw new Refusal(400, 'file_empty');
  const type = await fileTypeFromBuffer(content);
  if (type && storedMimes.includes(type.mime))
    return { name: nameFor(name, type.ext), mime: type.mime, content };
  if (type && heicMimes.includes(type.mime))
    return {
      name: nameFor(name, 'jpg'),
      mime: 'image/jpeg',
      content: await convertHeicToJpeg(content),
    };
  throw new Refusal(415, 'file_type');
}
