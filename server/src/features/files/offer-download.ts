import type { FastifyReply } from 'fastify';

/** RFC 8187, which escapes a few characters more than a URL does. */
function encodeName(name: string): string {
  return encodeURIComponent(name).replace(
    /['()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16)}`,
  );
}

/** Marks a reply as a private file, to be saved under its name. */
export function offerDownload(
  reply: FastifyReply,
  { name, mime }: { name: string; mime: string },
): void {
  reply.headers({
    'content-type': mime,
    'content-disposition': `attachment; filename*=UTF-8''${encodeName(name)}`,
    'cache-control': 'no-store',
  });
}
