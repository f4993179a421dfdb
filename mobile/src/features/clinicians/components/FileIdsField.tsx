import type { FileRef } from '@mendshift/contract/files';
import { useState, type ReactNode } from 'react';
import type { FieldProps } from '@/components/ui/Field';
import { FileField } from '@/features/files/components/FileField';

export interface Uploading {
  /** The files that the form began with. */
  savedFiles: readonly FileRef[];
  onBusyChange: (isBusy: boolean) => void;
}

interface FileIdsFieldProps extends FieldProps, Uploading {
  value: string[] | undefined;
  onChange: (ids: string[]) => void;
}

/** A file field for a form that holds ids, as the request does. */
export function FileIdsField({
  value = [],
  onChange,
  savedFiles,
  ...field
}: FileIdsFieldProps): ReactNode {
  const [files, setFiles] = useState(() =>
    value.flatMap((id) => savedFiles.find((file) => file.id === id) ?? []),
  );
  return (
    <FileField
      {...field}
      value={files}
      onChange={(chosen) => {
        setFiles(chosen);
        onChange(chosen.map(({ id }) => id));
      }}
    />
  );
}
