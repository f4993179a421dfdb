import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { entryTone, isSettled, type Staffing } from '../helpers/entries';

const mostCircles = 4;

/** A circle for each place: initials where it is booked, and an outline where it is still to fill. */
export function CrewAvatars({ entry }: { entry: Staffing }): ReactNode {
  const { t } = useTranslation();
  const { crew, shift } = entry;
  const places = isSettled(entry)
    ? crew.length
    : Math.max(shift.headcount, crew.length);
  const shown = places > mostCircles ? mostCircles - 1 : places;
  const names = crew.map(({ name }) => name).join(', ');
  if (places === 0) return null;

  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={
        names ? t('schedule.crew.booked', { names }) : t('schedule.crew.nobody')
      }
    >
      {Array.from({ length: shown }, (_, place) => (
        <Avatar
          key={place}
          size="small"
          name={crew[place]?.name}
          tone={entryTone(entry)}
        />
      ))}
      {places > shown && (
        <Text
          variant="caption"
          weight="bold"
          color="quiet"
        >{`+${places - shown}`}</Text>
      )}
    </Row>
  );
}
