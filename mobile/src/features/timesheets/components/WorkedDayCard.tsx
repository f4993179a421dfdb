import type { WorkedDay } from '@mendshift/contract/timesheets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { useFormat } from '@/hooks/useFormat';

/** The shift as it was scheduled, and the other party to it. */
export function WorkedDayCard({
  day,
  forFacility,
}: {
  day: WorkedDay;
  forFacility?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const work = `${day.discipline} · ${t(`specialties.${day.specialty}`)}`;
  return (
    <Card title={forFacility ? day.clinicianName : work}>
      {forFacility ? (
        <InfoRow icon="briefcase">{work}</InfoRow>
      ) : (
        <InfoRow icon="home">{day.facilityName}</InfoRow>
      )}
      <InfoRow icon="clock">
        {t('timesheets.scheduled', { when: format.when(day) })}
      </InfoRow>
    </Card>
  );
}
