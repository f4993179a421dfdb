import {
  heicMimes,
  maxFileBytes,
  maxFileMegabytes,
  storedMimes,
  type FileRef,
} from '@mendshift/contract/files';
import { nanoid } from '@reduxjs/toolkit';
import {
  getDocumentAsync,
  type DocumentPickerAsset,
} from 'expo-document-picker';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '@/services/api';
import { offerRetry } from '@/services/feedback';
import { useUploadFileMutation } from './api';

export interface Upload {
  key: string;
  asset: DocumentPickerAsset;
  /** From 0 to 1. */
  progress: number;
  failure?: { message: string; canRetry: boolean };
}

interface Uploads {
  /** Those under way or failed. A finished one is handed to `onUploaded` and leaves. */
  uploads: Upload[];
  pick: () => Promise<void>;
  retry: (upload: Upload) => void;
  cancel: (upload: Upload) => void;
}

export function useUploads(onUploaded: (file: FileRef) => void): Uploads {
  const { t } = useTranslation();
  const [uploadFile] = useUploadFileMutation();
  const [uploads, setUploads] = useState<Upload[]>([]);
  // A toast's Retry outlives the render that made it, so it checks here that its upload still waits for one.
  const [requests] = useState(
    () => new Map<string, { abort: () => void } | 'failed'>(),
  );

  useEffect(() => () => requests.clear(), [requests]);

  function update(key: string, change: Partial<Upload>): void {
    setUploads((all) =>
      all.map((upload) =>
        upload.key === key ? { ...upload, ...change } : upload,
      ),
    );
  }

  function forget(key: string): void {
    requests.delete(key);
    setUploads((all) => all.filter((upload) => upload.key !== key));
  }

  function fail(upload: Upload, error: unknown): void {
    const { status, message } = toApiError(error);
    const isPassing = status === 0 || status >= 500;
    requests.set(upload.key, 'failed');
    update(upload.key, {
      failure: {
        message,
        canRetry: isPassing || status === 409 || status === 429,
      },
    });
    if (isPassing)
      offerRetry(t('files.notUploaded', { name: upload.asset.name }), () =>
        retry(upload),
      );
  }

  async function send(upload: Upload): Promise<void> {
    const { key, asset } = upload;
    if ((asset.size ?? 0) > maxFileBytes) {
      update(key, {
        failure: {
          message: t('refusals.file_too_large', {
            megabytes: maxFileMegabytes,
          }),
          canRetry: false,
        },
      });
      return;
    }
    const request = uploadFile({
      asset,
      onProgress: (progress) => update(key, { progress }),
    });
    requests.set(key, request);
    const { data: file, error } = await request;
    if (!requests.has(key)) return;
    if (!file) return fail(upload, error);
    forget(key);
    onUploaded(file);
  }

  function retry(upload: Upload): void {
    if (requests.get(upload.key) !== 'failed') return;
    update(upload.key, { progress: 0, failure: undefined });
    void send(upload);
  }

  function cancel({ key }: Upload): void {
    const request = requests.get(key);
    forget(key);
    if (request !== 'failed') request?.abort();
  }

  async function pick(): Promise<void> {
    const { assets } = await getDocumentAsync({
      type: [...storedMimes, ...heicMimes],
      multiple: true,
      base64: false,
    });
    const picked = (assets ?? []).map((asset) => ({
      key: nanoid(),
      asset,
      progress: 0,
    }));
    setUploads((all) => [...all, ...picked]);
    await Promise.all(picked.map(send));
  }

  return { uploads, pick, retry, cancel };
}
