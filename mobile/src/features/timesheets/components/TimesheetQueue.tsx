import {
  queueStatuses,
  type QueueStatus,
} from '@mendshift/contract/timesheets';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { ScrollRow } from '@/components/ui/ScrollRow';
import { useGo } from '@/hooks/useGo';
import { useListTimesheetsInfiniteQuery } from '../api';
import { ExportHoursSheet } from './ExportHoursSheet';
import { TimesheetCard } from './TimesheetCard';

interface TimesheetQueueProps {
  /** Keeps to one posting. */
  shiftId?: string;
  header?: ReactNode;
  /** The booking whose timesheet is open in the side panel. */
  selectedId?: string;
  /** Without it, a timesheet opens on its own screen. */
  onOpen?: (bookingId: string) => void;
}

export function TimesheetQueue({
  shiftId,
  header,
  selectedId,
  onOpen,
}: TimesheetQueueProps): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const [status, setStatus] = useState<QueueStatus>('submitted');
  const [isExporting, setIsExporting] = useState(false);
  const query = useListTimesheetsInfiniteQuery({ query: { status, shiftId } });
  const open =
    onOpen ?? ((bookingId: string) => go.to('Timesheet', { bookingId }));
  const options = queueStatuses.map((value) => ({
    value,
    label: t(`timesheets.queue.${value}`),
  }));

  return (
    <>
      <PagedList
        query={query}
        keyOf={(sheet) => sheet.id}
        renderItem={(sheet) => (
          <TimesheetCard
            sheet={sheet}
            selected={sheet.day.bookingId === selectedId}
            onPress={() => open(sheet.day.bookingId)}
          />
        )}
        header={
          <>
            {header}
            <ScrollRow>
              <Chips
                label={t('timesheets.queue.filter')}
                hideLabel
                options={options}
                value={status}
                onChange={setStatus}
              />
              {!shiftId && (
                <Chip
                  icon="download"
                  label={t('timesheets.export.open')}
                  aria-label={t('timesheets.export.title')}
                  onPress={() => setIsExporting(true)}
                />
              )}
            </ScrollRow>
          </>
        }
        empty={
          <EmptyState
            icon="file-text"
            title={t(`timesheets.empty.${status}.title`)}
            message={t(`timesheets.empty.${status}.message`)}
          />
        }
      />
      <ExportHoursSheet
        visible={isExporting}
        onClose={() => setIsExporting(false)}
      />
    </>
  );
}
