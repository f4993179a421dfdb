import type { FileRef } from '@mendshift/contract/files';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Stack } from '@/components/ui/Stack';
import { DocumentViewer } from './DocumentViewer';
import { FileRow } from './FileRow';

interface FileListProps {
  files: readonly FileRef[];
  onRemove?: (file: FileRef) => void;
}

/** Files by name. A tap shows one. */
export function FileList({ files, onRemove }: FileListProps): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState<FileRef>();
  if (files.length === 0) return null;
  return (
    <Stack gap="sm">
      {files.map((file) => (
        <FileRow key={file.id} file={file} onPress={() => setShown(file)}>
          {onRemove && (
            <IconButton
              icon="trash-2"
              color="quiet"
              label={t('files.remove', { name: file.name })}
              onPress={() => onRemove(file)}
            />
          )}
        </FileRow>
      ))}
      {shown && (
        <Dialog
          visible
          title={t('files.document')}
          onClose={() => setShown(undefined)}
        >
          <DocumentViewer file={shown} />
        </Dialog>
      )}
    </Stack>
  );
}
