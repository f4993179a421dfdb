import { http } from './http';
import { saveFile } from './saveFile';

interface Download {
  /** Below `/api`. */
  path: string;
  params?: object;
  name: string;
}

/** Fetches a file as the signed-in user, then opens the share sheet on a phone or downloads it in a browser. */
export async function saveDownload({
  path,
  params,
  name,
}: Download): Promise<void> {
  const { data, headers } = await http.get<ArrayBuffer>(path, {
    params,
    responseType: 'arraybuffer',
    timeout: 120_000,
    transformResponse: (
      bytes: ArrayBuffer,
      replyHeaders,
      status = 200,
    ): unknown => {
      const isRefusal =
        status >= 400 && String(replyHeaders['content-type']).includes('json');
      return isRefusal ? JSON.parse(new TextDecoder().decode(bytes)) : bytes;
    },
  });
  await saveFile(
    data,
    name,
    String(headers['content-type']).replace(/;.*/, ''),
  );
}
