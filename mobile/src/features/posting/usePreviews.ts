import {
  postingHours,
  reachBody,
  type DaysPreview,
  type Reach,
} from '@mendshift/contract/shifts';
import { skipToken } from '@reduxjs/toolkit/query';
import { useDebounced } from '@/hooks/useDebounced';
import { toApiError } from '@/services/api';
import { usePreviewDaysQuery, usePreviewReachQuery } from './api';
import type { PostingValues } from './helpers/postingValues';

export interface Previews {
  days: DaysPreview | undefined;
  /** What only the server can tell about the hours, such as a time that the clocks skip, by field. */
  problems: Record<string, string>;
  /** The count, or why there is none to show. */
  reach: Reach | 'prompt' | 'counting' | 'failed';
  isCounting: boolean;
  recount: () => void;
}

/** What a posting comes to and whom it reaches, while it is typed. The last answer stays up until the next is in. */
export function usePreviews(values: PostingValues, shiftId?: string): Previews {
  const hours = useDebounced(postingHours.safeParse(values).data);
  const body = useDebounced(
    reachBody.safeParse({ ...values, hours: values, shiftId }).data,
  );
  const days = usePreviewDaysQuery(
    hours ? { query: { shiftId }, body: hours } : skipToken,
  );
  const reach = usePreviewReachQuery(body ? { body } : skipToken);

  const problems = days.isError ? toApiError(days.error).fields : undefined;
  const isOfThisType =
    hours?.type === values.type &&
    (values.type === 'short_term' || days.data?.dates.length === 1);
  const counted = reach.isError ? 'failed' : (reach.data ?? 'counting');

  return {
    days: isOfThisType && !days.isError ? days.data : undefined,
    problems: problems ?? {},
    reach: body && !problems ? counted : 'prompt',
    isCounting: reach.isFetching,
    recount: () => void reach.refetch(),
  };
}
