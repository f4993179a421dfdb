import { maxFileMegabytes, type FileRef } from '@mendshift/contract/files';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, useFieldStyles, type FieldProps } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles, radius, space } from '@/theme';
import { useDeleteFileMutation } from '../api';
import { useUploads } from '../useUploads';
import { FileList } from './FileList';
import { UploadRow } from './UploadRow';

interface FileFieldProps extends FieldProps {
  value: readonly FileRef[] | undefined;
  onChange: (files: FileRef[]) => void;
  /** A form waits for its uploads before it can be sent. */
  onBusyChange?: (isBusy: boolean) => void;
}

export function FileField({
  value = [],
  onChange,
  onBusyChange,
  ...frame
}: FileFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { invalid } = useFieldStyles();
  const [deleteFile] = useDeleteFileMutation();
  const uploadedHere = useRef(new Set<string>());

  // Uploads end long after the render that began them, and two may end before the next.
  const latest = useRef({ value, onChange });
  useEffect(() => {
    latest.current = { value, onChange };
  });
  const { uploads, pick, retry, cancel } = useUploads((file) => {
    uploadedHere.current.add(file.id);
    const files = [...latest.current.value, file];
    latest.current.value = files;
    latest.current.onChange(files);
  });

  const isBusy = uploads.some((upload) => !upload.failure);
  const reportBusy = useEffectEvent((busy: boolean) => onBusyChange?.(busy));
  useEffect(() => {
    if (!isBusy) return undefined;
    reportBusy(true);
    return () => reportBusy(false);
  }, [isBusy]);

  function remove({ id }: FileRef): void {
    onChange(value.filter((file) => file.id !== id));
    // Frees its place among her twenty. Should this fail, the server prunes it within a day.
    if (uploadedHere.current.delete(id)) void deleteFile({ params: { id } });
  }

  return (
    <Field {...frame}>
      <Stack role="group" aria-label={frame.label} gap="sm">
        <FileList files={value} onRemove={remove} />
        {uploads.map((upload) => (
          <UploadRow
            key={upload.key}
            upload={upload}
            onRetry={() => retry(upload)}
            onCancel={() => cancel(upload)}
          />
        ))}
        <Touchable
          onPress={() => void pick()}
          style={[styles.picker, Boolean(frame.error) && invalid]}
        >
          <Row>
            <Icon name="upload" color="link" />
            <Text variant="label" color="link">
              {t(value.length > 0 ? 'files.addAnother' : 'files.add')}
            </Text>
          </Row>
          <Text variant="caption" color="quiet">
            {t('files.kinds', { megabytes: maxFileMegabytes })}
          </Text>
        </Touchable>
      </Stack>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  picker: {
    alignItems: 'center',
    gap: 2,
    padding: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.page,
  },
}));
