import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useGo } from '@/hooks/useGo';
import { attempt } from '@/services/feedback';
import { useOpenThreadMutation } from '../api';

interface MessageButtonProps {
  shiftId: string;
  /** Whom a facility writes to. A clinician writes to the shift's facility. */
  clinicianId?: string;
  size?: 'small' | 'regular';
  disabled?: boolean;
}

export function MessageButton({
  shiftId,
  clinicianId,
  ...look
}: MessageButtonProps): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const [openThread, { isLoading }] = useOpenThreadMutation();

  async function open(): Promise<void> {
    const { id } = await openThread({
      body: { shiftId, clinicianId },
    }).unwrap();
    go.to('Thread', { threadId: id });
  }

  return (
    <IconButton
      {...look}
      variant="outlined"
      icon="message-circle"
      label={
        clinicianId ? t('chat.messageClinician') : t('chat.messageFacility')
      }
      loading={isLoading}
      onPress={() => void attempt(open)}
    />
  );
}
