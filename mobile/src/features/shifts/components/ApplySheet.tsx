import {
  applicationRoutes,
  noteLength,
  overlapDetails,
} from '@mendshift/contract/applications';
import type { FeedShift, ShiftDetail } from '@mendshift/contract/shifts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useApplyMutation } from '@/features/applications/api';
import { useForm } from '@/hooks/useForm';
import { showSuccess } from '@/services/feedback';
import { useShiftWords } from '../useShiftWords';
import { LicenseNote } from './LicenseNote';
import { ShiftCard } from './ShiftCard';

interface ApplySheetProps {
  shift: ShiftDetail;
  visible: boolean;
  onClose: () => void;
  onOpenShift: (shiftId: string) => void;
}

interface Overlap {
  message: string;
  alternatives: FeedShift[];
}

/** It stays mounted while closed, so her note is still there when she opens it again. */
export function ApplySheet({
  shift,
  visible,
  onClose,
  onOpenShift,
}: ApplySheetProps): ReactNode {
  const { t } = useTranslation();
  const words = useShiftWords();
  const [apply] = useApplyMutation();
  const [overlap, setOverlap] = useState<Overlap>();
  const form = useForm({
    schema: applicationRoutes.apply.body.unwrap().unwrap(),
    defaultValues: { note: '' },
    onSubmit: async (body) => {
      await apply({ params: { id: shift.id }, body }).unwrap();
      onClose();
      showSuccess(t('shiftDetail.apply.sent'));
    },
    onRefusal: ({ message, details }) => {
      const { data } = overlapDetails.safeParse(details);
      if (data) setOverlap({ message, alternatives: data.alternatives });
      return data !== undefined;
    },
  });

  function close(): void {
    setOverlap(undefined);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={t('shiftDetail.apply.title')}
      onClose={close}
      footer={
        !overlap && (
          <Button
            label={t('shiftDetail.apply.send')}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        )
      }
    >
      {overlap ? (
        <OverlapNotice
          {...overlap}
          onOpenShift={(id) => {
            close();
            onOpenShift(id);
          }}
        />
      ) : (
        <>
          <Card tone="info" gap="xs" title={words.title(shift)}>
            <InfoRow icon="home">{shift.facility.name}</InfoRow>
            <InfoRow icon="clock">{words.when(shift)}</InfoRow>
            <InfoRow icon="dollar-sign">{words.pay(shift)}</InfoRow>
          </Card>
          {shift.license !== 'covers' && <LicenseNote shift={shift} />}
          <TextField
            {...form.field('note')}
            multiline
            optional
            label={t('shiftDetail.apply.note')}
            placeholder={t('shiftDetail.apply.notePlaceholder')}
            hint={t('shiftDetail.apply.shared')}
            limit={noteLength}
          />
        </>
      )}
    </Sheet>
  );
}

function OverlapNotice({
  message,
  alternatives,
  onOpenShift,
}: Overlap & Pick<ApplySheetProps, 'onOpenShift'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="danger"
        title={t('shiftDetail.apply.notSent')}
        message={message}
      />
      {alternatives.length > 0 && (
        <SectionLabel>{t('shiftDetail.apply.alternatives')}</SectionLabel>
      )}
      {alternatives.map((shift) => (
        <ShiftCard
          key={shift.id}
          shift={shift}
          onPress={() => onOpenShift(shift.id)}
        />
      ))}
    </>
  );
}
