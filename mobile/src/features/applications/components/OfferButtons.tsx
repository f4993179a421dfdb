import type { MyApplication, Offer } from '@mendshift/contract/applications';
import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/questions';
import { Row } from '@/components/ui/Row';
import { useShiftWords } from '@/features/shifts/useShiftWords';
import { attempt, showSuccess } from '@/services/feedback';
import { useAcceptOfferMutation, useDeclineOfferMutation } from '../api';

interface OfferButtonsProps {
  application: MyApplication;
  offer: Offer;
  size?: 'small';
}

const { Success, Warning } = Haptics.NotificationFeedbackType;

function buzz(type: Haptics.NotificationFeedbackType): void {
  // Some devices can't, and the answer has gone through either way.
  Haptics.notificationAsync(type).catch(() => undefined);
}

export function OfferButtons({
  application: { id, shift },
  offer,
  size,
}: OfferButtonsProps): ReactNode {
  const { t } = useTranslation();
  const words = useShiftWords();
  const confirm = useConfirm();
  const [acceptOffer, accepting] = useAcceptOfferMutation();
  const [declineOffer, declining] = useDeclineOfferMutation();

  async function accept(): Promise<void> {
    const count = offer.overlaps.length;
    const others = offer.overlaps.map(
      (other) => `${other.facilityName} · ${words.when(other)}`,
    );
    const isSure =
      count === 0 ||
      (await confirm({
        title: t('myShifts.offer.overlapTitle', { count }),
        message: [t('myShifts.offer.overlapMessage'), ...others].join('\n'),
        confirmLabel: t('myShifts.offer.accept'),
      }));
    if (!isSure) return;
    await attempt(async () => {
      await acceptOffer({
        params: { id },
        body: { revision: shift.revision },
      }).unwrap();
      showSuccess(t('myShifts.offer.accepted'));
      buzz(Success);
    });
  }

  async function decline(): Promise<void> {
    const isSure = await confirm({
      title: t('myShifts.offer.declineTitle'),
      message: t('myShifts.offer.declineMessage'),
      confirmLabel: t('myShifts.offer.decline'),
      danger: true,
    });
    if (!isSure) return;
    await attempt(async () => {
      await declineOffer({ params: { id }, body: {} }).unwrap();
      showSuccess(t('myShifts.offer.declined'));
      buzz(Warning);
    });
  }

  return (
    <Row equal>
      <Button
        variant="secondary"
        size={size}
        label={t('myShifts.offer.decline')}
        loading={declining.isLoading}
        disabled={accepting.isLoading}
        onPress={() => void decline()}
      />
      <Button
        size={size}
        label={t('myShifts.offer.accept')}
        loading={accepting.isLoading}
        disabled={declining.isLoading || offer.blocked !== null}
        onPress={() => void accept()}
      />
    </Row>
  );
}
