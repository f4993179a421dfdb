import { useState } from 'react';

interface UploadCount {
  isUploading: boolean;
  /** For each of a form's file fields. */
  onBusyChange: (isBusy: boolean) => void;
}

export function useUploadCount(): UploadCount {
  const [busyFields, setBusyFields] = useState(0);
  return {
    isUploading: busyFields > 0,
    onBusyChange: (isBusy) =>
      setBusyFields((count) => count + (isBusy ? 1 : -1)),
  };
}
