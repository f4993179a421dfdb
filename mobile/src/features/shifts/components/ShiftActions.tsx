import type { ShiftDetail } from '@mendshift/contract/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { MessageButton } from '@/features/chat/components/MessageButton';
import { attempt, showSuccess } from '@/services/feedback';
import { useIsNarrow } from '@/theme';
import { useSaveShiftMutation, useUnsaveShiftMutation } from '../api';

interface ShiftActionsProps {
  shift: ShiftDetail;
  onApply: () => void;
  onOpenApplication: (applicationId: string) => void;
}

export function ShiftActions(props: ShiftActionsProps): ReactNode {
  const { t } = useTranslation();
  const { id, blocked } = props.shift;
  return (
    <>
      <Row>
        <SaveButton shift={props.shift} />
        <MessageButton shiftId={id} disabled={blocked.message !== null} />
        <MainButton {...props} />
      </Row>
      {blocked.message && (
        <Text variant="caption" color="quiet" align="center">
          {t(`refusals.${blocked.message}`)}
        </Text>
      )}
    </>
  );
}

function SaveButton({
  shift: { id, saved },
}: {
  shift: ShiftDetail;
}): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [save, saving] = useSaveShiftMutation();
  const [unsave, unsaving] = useUnsaveShiftMutation();

  async function toggle(): Promise<void> {
    await (saved ? unsave : save)({ params: { id } }).unwrap();
    if (!saved) showSuccess(t('shiftDetail.savedNotice'));
  }

  const button = {
    icon: saved ? 'check' : 'bookmark',
    label: t(saved ? 'shiftDetail.unsave' : 'shiftDetail.save'),
    loading: saving.isLoading || unsaving.isLoading,
    onPress: () => void attempt(toggle),
  } as const;
  return isNarrow ? (
    <IconButton {...button} variant="outlined" />
  ) : (
    <Button {...button} variant="secondary" />
  );
}

function MainButton({
  shift: { application, blocked },
  onApply,
  onOpenApplication,
}: ShiftActionsProps): ReactNode {
  const { t } = useTranslation();
  if (!blocked.apply)
    return (
      <Button
        grow
        label={t(
          application ? 'shiftDetail.apply.again' : 'shiftDetail.apply.action',
        )}
        onPress={onApply}
      />
    );
  if (!application)
    return (
      <Button
        grow
        disabled
        label={t(`refusals.${blocked.apply}`)}
        onPress={onApply}
      />
    );
  return (
    <Button
      grow
      label={t(
        application.status === 'offered'
          ? 'shiftDetail.answerOffer'
          : 'shiftDetail.viewApplication',
      )}
      onPress={() => onOpenApplication(application.id)}
    />
  );
}
