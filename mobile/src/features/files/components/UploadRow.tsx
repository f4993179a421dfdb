import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Upload } from '../useUploads';

interface UploadRowProps {
  upload: Upload;
  onRetry: () => void;
  onCancel: () => void;
}

export function UploadRow({
  upload: {
    asset: { name },
    progress,
    failure,
  },
  onRetry,
  onCancel,
}: UploadRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Avatar
        icon={failure ? 'alert-circle' : 'upload'}
        tone={failure ? 'danger' : 'neutral'}
      />
      <Stack gap={failure ? 'none' : 'xs'} grow>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        {failure ? (
          <Text role="alert" variant="caption" color="danger">
            {failure.message}
          </Text>
        ) : (
          <ProgressBar
            value={progress}
            label={t('files.uploading', { name })}
          />
        )}
      </Stack>
      <Row gap="none">
        {failure?.canRetry && (
          <IconButton
            icon="refresh-cw"
            color="link"
            label={t('files.retry', { name })}
            onPress={onRetry}
          />
        )}
        <IconButton
          icon="x"
          color="quiet"
          label={t('files.cancel', { name })}
          onPress={onCancel}
        />
      </Row>
    </Row>
  );
}
