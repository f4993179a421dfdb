import type { FileRef } from '@mendshift/contract/files';
import { useEffect, useState } from 'react';
import type { ImageURISource } from 'react-native';
import { http } from '@/services/http';
import { pathOf } from './helpers/download';

/** A browser sends no token for an image or a frame, so the file is fetched first and shown from memory. */
export function useFileSource({
  id,
}: FileRef): ImageURISource | null | undefined {
  const [source, setSource] = useState<ImageURISource | null>();

  useEffect(() => {
    const showing = new AbortController();
    const { signal } = showing;
    http
      .get<Blob>(pathOf({ id }), {
        responseType: 'blob',
        timeout: 120_000,
        signal,
      })
      .then(
        ({ data }) => {
          const uri = URL.createObjectURL(data);
          signal.addEventListener('abort', () => URL.revokeObjectURL(uri));
          setSource({ uri });
        },
        () => signal.aborted || setSource(null),
      );
    return () => showing.abort();
  }, [id]);

  return source;
}
