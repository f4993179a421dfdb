import type { FileRef } from '@mendshift/contract/files';
import { useState, useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Stack } from '@/components/ui/Stack';
import { download, isPdf } from '../helpers/download';
import { DocumentPage } from './DocumentPage';
import { FileRow } from './FileRow';
import { PdfFrame } from './PdfFrame';

/** A file shown in place, under its name. */
export function DocumentViewer({ file }: { file: FileRef }): ReactNode {
  const { t } = useTranslation();
  const [tries, setTries] = useState(0);
  const [isDownloading, startDownload] = useTransition();
  const saving = {
    loading: isDownloading,
    onPress: () => startDownload(() => download(file)),
  };

  if (isPdf(file) && !PdfFrame) {
    return (
      <Stack gap="sm">
        <FileRow file={file} />
        <Button
          {...saving}
          variant="secondary"
          size="small"
          icon="external-link"
          label={t('files.open')}
        />
      </Stack>
    );
  }
  return (
    <Stack gap="sm">
      <FileRow file={file}>
        <IconButton
          {...saving}
          icon="download"
          color="link"
          label={t('files.download', { name: file.name })}
        />
      </FileRow>
      <DocumentPage
        key={`${file.id} ${tries}`}
        file={file}
        onRetry={() => setTries(tries + 1)}
      />
    </Stack>
  );
}
