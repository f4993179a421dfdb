import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Split } from '@/components/ui/Split';
import type { ScreenProps } from '@/constants/screens';
import { ApplicantPane } from '@/features/applicants/components/ApplicantPane';
import { useGetPostingQuery } from '@/features/schedule/api';
import { PostingBody } from '@/features/schedule/components/PostingBody';
import { PostingControls } from '@/features/schedule/components/PostingControls';
import { postingTitle } from '@/features/schedule/helpers/entries';
import { TimesheetPane } from '@/features/timesheets/components/TimesheetPane';
import { useFormat } from '@/hooks/useFormat';
import { useGo } from '@/hooks/useGo';
import { useIsWide } from '@/theme';

export function PostingScreen({
  route: { params },
  navigation,
}: ScreenProps<'Posting'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const isWide = useIsWide();
  const query = useGetPostingQuery({ params: { id: params.shiftId } });
  const loaded = query.currentData;
  const selected = isWide ? params.selected : undefined;
  const detail =
    selected &&
    (params.segment === 'timesheets' ? (
      <TimesheetPane key={selected} bookingId={selected} />
    ) : (
      <ApplicantPane key={selected} applicationId={selected} />
    ));

  return (
    <Split detail={detail}>
      <Screen
        title={
          loaded ? postingTitle(loaded, format) : t('schedule.posting.title')
        }
        onBack={go.back}
        actions={loaded && <PostingControls posting={loaded} />}
        scroll={false}
      >
        <QueryState query={query}>
          {(posting) => (
            <PostingBody
              posting={posting}
              segment={params.segment}
              onSegment={(segment) =>
                navigation.setParams({ segment, selected: undefined })
              }
              selectedId={selected}
              onSelect={
                isWide
                  ? (id) => navigation.setParams({ selected: id })
                  : undefined
              }
              onRefresh={query.refetch}
            />
          )}
        </QueryState>
      </Screen>
    </Split>
  );
}
