import { endsNextDay, type ShiftDetail } from '@mendshift/contract/shifts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '@/components/ui/InfoRow';
import { Card } from '@/components/ui/Card';
import { Link } from '@/components/ui/Link';
import { Rating } from '@/components/ui/Rating';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { StatusTag } from '@/features/applications/components/StatusTag';
import { useFormat } from '@/hooks/useFormat';
import { isAlive } from '../helpers/application';
import { useShiftWords } from '../useShiftWords';
import { ShiftStateTag } from './ShiftStateTag';

interface ShiftHeadingProps {
  shift: ShiftDetail;
  onOpenFacility: () => void;
}

export function ShiftHeading({
  shift,
  onOpenFacility,
}: ShiftHeadingProps): ReactNode {
  const { t } = useTranslation();
  const words = useShiftWords();
  const { facility } = shift;
  return (
    <Stack gap="sm">
      <Row gap="xs" wrap>
        {isAlive(shift.application) && (
          <StatusTag status={shift.application.status} />
        )}
        <ShiftStateTag shift={shift} />
        <Tag tone="info" label={words.type(shift)} />
        {shift.status === 'open' && (
          <Tag
            tone="info"
            label={t('shiftDetail.placesLeft', {
              left: shift.headcount - shift.filled,
              count: shift.headcount,
            })}
          />
        )}
      </Row>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="headline">
          {words.title(shift)}
        </Text>
        <Row wrap>
          <Link label={facility.name} onPress={onOpenFacility} />
          <Row gap="xs">
            <Rating value={facility.ratingAvg} />
            <Text color="quiet">
              {t('shiftDetail.reviews', { count: facility.ratingCount })}
            </Text>
          </Row>
        </Row>
      </Stack>
      <InfoRow icon="clock">{words.when(shift)}</InfoRow>
      {endsNextDay(shift) && (
        <InfoRow icon="moon">{t('shiftDetail.endsNextDay')}</InfoRow>
      )}
      {shift.type !== 'per_diem' && <WorkingDays shift={shift} />}
    </Stack>
  );
}

function WorkingDays({ shift }: { shift: ShiftDetail }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useShiftWords();
  const [isOpen, setIsOpen] = useState(false);
  const count = shift.dates.length;
  return (
    <>
      <Row>
        <InfoRow icon="repeat" grow>
          {words.weekdays(shift)}
        </InfoRow>
        {count > 1 && (
          <Link
            label={
              isOpen
                ? t('shiftDetail.about.hideDays')
                : t('shiftDetail.about.showDays', { count })
            }
            onPress={() => setIsOpen(!isOpen)}
          />
        )}
      </Row>
      {isOpen && (
        <Card>
          <Row gap="xs" wrap>
            {shift.dates.map((date) => (
              <Tag key={date} label={format.day(date)} />
            ))}
          </Row>
        </Card>
      )}
    </>
  );
}
