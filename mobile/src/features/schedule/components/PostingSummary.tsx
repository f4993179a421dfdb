import type { PostingDetail } from '@mendshift/contract/schedule';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { InfoRow } from '@/components/ui/InfoRow';
import { Link } from '@/components/ui/Link';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useShiftWords } from '@/features/shifts/useShiftWords';
import { useFormat } from '@/hooks/useFormat';
import { entryTone, isSettled } from '../helpers/entries';
import { CoverageTags } from './CoverageTags';

export function PostingSummary({
  posting,
}: {
  posting: PostingDetail;
}): ReactNode {
  const { t } = useTranslation();
  const words = useShiftWords();
  const [isFolded, setIsFolded] = useState(true);
  const { shift } = posting;

  return (
    <Card tone={isSettled(posting) ? undefined : entryTone(posting)}>
      <Row justify="space-between" wrap>
        <Text variant="heading">{words.title(shift)}</Text>
        <Row gap="xs">
          <CoverageTags entry={posting} />
        </Row>
      </Row>
      <InfoRow icon="clock">{words.when(shift)}</InfoRow>
      {shift.type !== 'per_diem' && (
        <InfoRow icon="repeat">{`${words.type(shift)} · ${words.weekdays(shift)}`}</InfoRow>
      )}
      <Row>
        <InfoRow icon="credit-card" grow>
          {words.pay(shift)}
        </InfoRow>
        <Link
          icon={isFolded ? 'chevron-down' : 'chevron-up'}
          label={t(
            isFolded
              ? 'schedule.posting.showDetails'
              : 'schedule.posting.hideDetails',
          )}
          onPress={() => setIsFolded(!isFolded)}
        />
      </Row>
      {!isFolded && <Details posting={posting} />}
    </Card>
  );
}

function Details({
  posting: { shift, arrivalNotes },
}: {
  posting: PostingDetail;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <>
      <Divider />
      {shift.description ? <Text selectable>{shift.description}</Text> : null}
      {shift.estimatedTotal !== null && (
        <InfoRow icon="trending-up">
          {t('posting.days.estimate', {
            amount: format.money(shift.estimatedTotal),
          })}
        </InfoRow>
      )}
      <InfoRow icon="coffee">
        {shift.breakMinutes > 0
          ? t('schedule.posting.unpaidBreak', {
              duration: format.duration(shift.breakMinutes),
            })
          : t('schedule.posting.noBreak')}
      </InfoRow>
      {shift.requirements.map((requirement, index) => (
        <InfoRow key={index} icon="check-circle">
          {requirement}
        </InfoRow>
      ))}
      {arrivalNotes ? <InfoRow icon="map-pin">{arrivalNotes}</InfoRow> : null}
    </>
  );
}
