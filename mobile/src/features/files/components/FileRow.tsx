import type { FileRef } from '@mendshift/contract/files';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { isPdf } from '../helpers/download';

interface FileRowProps {
  file: FileRef;
  onPress?: () => void;
  /** A button at the row's end. */
  children?: ReactNode;
}

export function FileRow({ file, onPress, children }: FileRowProps): ReactNode {
  const { t } = useTranslation();
  const kilobytes = Math.ceil(file.sizeBytes / 1024);
  const size =
    kilobytes < 1000
      ? t('files.kilobytes', { size: kilobytes })
      : t('files.megabytes', { size: (kilobytes / 1024).toFixed(1) });
  return (
    <Row gap="xs">
      <Stack grow>
        <ListRow
          leading={
            <Avatar icon={isPdf(file) ? 'file-text' : 'image'} tone="info" />
          }
          title={file.name}
          subtitle={`${t(isPdf(file) ? 'files.pdf' : 'files.photo')} · ${size}`}
          trailing={children ? false : undefined}
          onPress={onPress}
        />
      </Stack>
      {children}
    </Row>
  );
}
