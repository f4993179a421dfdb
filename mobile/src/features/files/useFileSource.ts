import type { FileRef } from '@mendshift/contract/files';
import type { ImageURISource } from 'react-native';
import { http, requestHeaders } from '@/services/http';
import { pathOf } from './helpers/download';

/** Where a file can be shown from. Undefined while that is being arranged, and null if it failed. */
export function useFileSource(
  file: FileRef,
): ImageURISource | null | undefined {
  return { uri: http.getUri({ url: pathOf(file) }), headers: requestHeaders() };
}
