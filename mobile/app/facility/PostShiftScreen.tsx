import { localDate } from '@mendshift/contract/core';
import { addDays } from '@mendshift/contract/shifts';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/screens';
import { useUser } from '@/features/auth/useUser';
import { PostingEditor } from '@/features/posting/components/PostingEditor';
import {
  blankValues,
  copyOf,
  valuesOf,
} from '@/features/posting/helpers/postingValues';
import {
  useGetPostingQuery,
  useSummarizeScheduleQuery,
} from '@/features/schedule/api';
import { useGo } from '@/hooks/useGo';

export function PostShiftScreen({
  route: { params },
}: ScreenProps<'PostShift'>): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { verification } = useUser();
  const sourceId = params?.edit ?? params?.copy;
  const summary = useSummarizeScheduleQuery();
  const source = useGetPostingQuery(
    sourceId ? { params: { id: sourceId } } : skipToken,
  );
  const edited = params?.edit ? source.data : undefined;
  const frame = {
    title: t(params?.edit ? 'posting.editTitle' : 'posting.title'),
    onBack: go.back,
    width: 'form',
  } as const;

  if (verification !== 'verified') {
    const action = {
      label: t('posting.unverified.action'),
      onPress: () => go.to('Facility'),
    };
    return (
      <Screen {...frame}>
        <EmptyState
          icon="shield"
          tone="warning"
          title={t('posting.unverified.title')}
          message={t('posting.unverified.message')}
          action={action}
        />
      </Screen>
    );
  }
  if (!summary.data || (sourceId && !source.data)) {
    return (
      <Screen {...frame}>
        <QueryState<unknown> query={summary.data ? source : summary}>
          {() => null}
        </QueryState>
      </Screen>
    );
  }
  if (edited && !edited.can.edit) {
    const action = {
      label: t('schedule.posting.duplicate'),
      onPress: () => go.replace('PostShift', { copy: edited.shift.id }),
    };
    return (
      <Screen {...frame}>
        <EmptyState
          icon="lock"
          title={t('posting.edit.closedTitle')}
          message={t('posting.edit.closedMessage')}
          action={action}
        />
      </Screen>
    );
  }

  const { today, timeZone } = summary.data;
  const date = localDate.safeParse(params?.date).data;
  const fresh = source.data
    ? copyOf(source.data, today)
    : blankValues(date && date >= today ? date : addDays(today, 1));
  return (
    <PostingEditor
      title={frame.title}
      initial={edited ? valuesOf(edited) : fresh}
      edited={edited}
      today={today}
      timeZone={timeZone}
    />
  );
}
