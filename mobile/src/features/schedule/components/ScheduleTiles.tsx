import type { ScheduleSummary } from '@mendshift/contract/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Tile } from '@/components/ui/Tile';

interface ScheduleTilesProps {
  summary: ScheduleSummary;
  inOneRow: boolean;
  onOpenPlaces: () => void;
  onApplicants: () => void;
  onTimesheets: () => void;
}

export function ScheduleTiles({
  summary,
  inOneRow,
  onOpenPlaces,
  onApplicants,
  onTimesheets,
}: ScheduleTilesProps): ReactNode {
  const { t } = useTranslation();
  const { openPlaces, applicants, timesheetsWaiting, week } = summary;
  const pairs = [
    <Row key="hiring" equal grow={inOneRow}>
      <Tile
        tone="danger"
        icon="alert-circle"
        label={t('schedule.tiles.openPlaces')}
        value={openPlaces}
        onPress={onOpenPlaces}
      />
      <Tile
        tone="info"
        icon="users"
        label={t('schedule.tiles.newApplicants')}
        value={applicants.applied}
        onPress={onApplicants}
      />
    </Row>,
    <Row key="working" equal grow={inOneRow}>
      <Tile
        tone="warning"
        icon="file-text"
        label={t('schedule.tiles.timesheets')}
        value={timesheetsWaiting}
        onPress={onTimesheets}
      />
      <Tile
        tone="success"
        icon="check-circle"
        label={t('schedule.tiles.filledThisWeek')}
        value={t('schedule.ofTotal', { part: week.filled, total: week.places })}
      />
    </Row>,
  ];
  return inOneRow ? <Row equal>{pairs}</Row> : <Stack gap="sm">{pairs}</Stack>;
}
