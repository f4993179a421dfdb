import { fullPoints, unratedStars } from '@mendshift/contract/matching';
import type { ShiftDetail } from '@mendshift/contract/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { InfoRow } from '@/components/ui/InfoRow';
import { Link } from '@/components/ui/Link';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { reasonIcons, reasonText } from '../helpers/reasons';
import { weekdayList } from '../helpers/weekdays';
import { MatchRing } from './MatchRing';

const parts = ['availability', 'distance', 'rating'] as const;

interface ScoreCardProps {
  shift: ShiftDetail;
  onEditPreferences: () => void;
  onAddHome: () => void;
}

export function ScoreCard({
  shift,
  onEditPreferences,
  onAddHome,
}: ScoreCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const notes = useNotes(shift);
  const { matches, points, reasons } = shift.match;
  const lacksHome = reasons.some(({ code }) => code === 'no_home');
  const isUnknown = reasons.every(
    ({ code }) => code === 'no_home' || code === 'no_windows',
  );

  return (
    <Card gap="md">
      <Row gap="md">
        <MatchRing match={shift.match} size="large" />
        <Stack gap="none" grow>
          <Text role="heading" aria-level={2} variant="heading">
            {matches
              ? t('feed.match.tag')
              : t(
                  isUnknown
                    ? 'shiftDetail.score.unknown'
                    : 'shiftDetail.score.close',
                )}
          </Text>
          <Text color="quiet">
            {t('shiftDetail.score.why', { score: points.total })}
          </Text>
        </Stack>
      </Row>
      {parts.map((part) => (
        <Stack key={part} gap="xs">
          <Row align="flex-start">
            <Text color="quiet" grow>
              <Text weight="medium" color="text">
                {t(`shiftDetail.score.${part}`)}
              </Text>
              {` · ${notes[part]}`}
            </Text>
            <Text color="quiet">
              <Text weight="bold" color="text">
                {points[part]}
              </Text>
              {` / ${fullPoints[part]}`}
            </Text>
          </Row>
          <ProgressBar
            label={t(`shiftDetail.score.${part}`)}
            value={points[part] / fullPoints[part]}
            color={matches ? 'positive' : 'accent'}
          />
        </Stack>
      ))}
      {!matches && (
        <>
          <Divider />
          {reasons.map((reason) => (
            <InfoRow
              key={reason.code}
              icon={reasonIcons[reason.code]}
              color="warning"
            >
              {reasonText(reason, t, format)}
              {reason.code === 'booked' && `: ${format.when(reason.clash)}`}
            </InfoRow>
          ))}
          {lacksHome ? (
            <Link label={t('feed.notices.noHome')} onPress={onAddHome} />
          ) : (
            <Link
              label={t('shiftDetail.score.editWeek')}
              onPress={onEditPreferences}
            />
          )}
        </>
      )}
    </Card>
  );
}

/** What each part of the score was worked out from. */
function useNotes({
  match,
  weekdays,
  distanceMiles,
  maxMiles,
  facility,
}: ShiftDetail): Record<(typeof parts)[number], string> {
  const { t } = useTranslation();
  const format = useFormat();

  function availability(): string {
    if (match.fit === 1)
      return t('shiftDetail.score.inside', {
        days: weekdayList(weekdays, t, format),
      });
    // A near miss must never read as 100%.
    if (match.fit > 0)
      return t('shiftDetail.score.partly', {
        percent: Math.min(99, Math.round(match.fit * 100)),
      });
    return t(
      match.reasons.some(({ code }) => code === 'no_windows')
        ? 'shiftDetail.score.noWindows'
        : 'shiftDetail.score.none',
    );
  }

  return {
    availability: availability(),
    distance:
      distanceMiles === null
        ? t('shiftDetail.score.noHome')
        : t(
            distanceMiles <= maxMiles
              ? 'shiftDetail.score.within'
              : 'shiftDetail.score.beyond',
            { miles: format.miles(distanceMiles), limit: maxMiles },
          ),
    rating: facility.ratingAvg
      ? t('kit.stars', { count: Number(facility.ratingAvg.toFixed(1)) })
      : t('shiftDetail.score.unrated', { stars: unratedStars }),
  };
}
