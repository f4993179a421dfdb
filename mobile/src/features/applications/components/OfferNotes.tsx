import type { Offer } from '@mendshift/contract/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '@/components/ui/InfoRow';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

/** The countdown, and all that she should know before accepting. */
export function OfferNotes({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const minutesLeft = (Date.parse(offer.expires.at) - useNow()) / 60_000;
  const blocked = minutesLeft > 0 ? offer.blocked : 'offer_expired';
  return (
    <>
      {minutesLeft > 0 && (
        <InfoRow icon="watch" color="warning" iconColor="warning">
          {t(
            offer.isFirstToAccept
              ? 'myShifts.offer.race'
              : 'myShifts.offer.expires',
            { duration: format.duration(Math.max(1, minutesLeft)) },
          )}
        </InfoRow>
      )}
      {offer.hasNewTerms && (
        <InfoRow icon="edit-3">{t('myShifts.offer.newTerms')}</InfoRow>
      )}
      {blocked && (
        <InfoRow icon="alert-circle" color="danger" iconColor="danger">
          {t(`refusals.${blocked}`)}
        </InfoRow>
      )}
    </>
  );
}
