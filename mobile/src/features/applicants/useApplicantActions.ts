import { reasonLength } from '@mendshift/contract/applications';
import type { Applicant, RosterDay } from '@mendshift/contract/schedule';
import { useTranslation } from 'react-i18next';
import { useConfirm, usePrompt } from '@/components/ui/questions';
import {
  useMarkNoShowMutation,
  useOfferMutation,
  useRejectApplicationMutation,
  useReleaseMutation,
  useRepostDayMutation,
  useShortlistMutation,
  useUndoNoShowMutation,
} from '@/features/applications/api';
import { useFormat } from '@/hooks/useFormat';
import { useSteps } from './useSteps';

export interface ApplicantActions {
  decide: Record<keyof Applicant['can'], () => Promise<unknown>>;
  onDay: Record<
    NonNullable<RosterDay['action']>,
    (day: RosterDay) => Promise<unknown>
  >;
  /** The decision, or the day's booking, that is being saved. */
  pending: string | undefined;
}

export function useApplicantActions({
  id,
  status,
  clinician: { name },
}: Applicant): ApplicantActions {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const prompt = usePrompt();
  const { pending, take } = useSteps();
  const [shortlist] = useShortlistMutation();
  const [offer] = useOfferMutation();
  const [reject] = useRejectApplicationMutation();
  const [release] = useReleaseMutation();
  const [markNoShow] = useMarkNoShowMutation();
  const [undoNoShow] = useUndoNoShowMutation();
  const [repostDay] = useRepostDayMutation();
  const request = { params: { id } };

  const decide: ApplicantActions['decide'] = {
    shortlist: () =>
      take(
        'shortlist',
        () => shortlist(request),
        t('applicants.shortlist.done', { name }),
      ),
    offer: async () =>
      (await confirm({
        title: t('applicants.offer.title', { name }),
        message: t('applicants.offer.message'),
        confirmLabel: t('applicants.offer.confirm'),
      })) &&
      take('offer', () => offer(request), t('applicants.offer.done', { name })),
    reject: async () =>
      (await confirm({
        title: t('applicants.reject.title', { name }),
        message: t(
          status === 'offered'
            ? 'applicants.reject.offered'
            : 'applicants.reject.message',
        ),
        confirmLabel: t('applicants.reject.action'),
        danger: true,
      })) &&
      take(
        'reject',
        () => reject(request),
        t('applicants.reject.done', { name }),
      ),
    release: () =>
      prompt({
        title: t('applicants.release.title', { name }),
        message: t('applicants.release.message'),
        label: t('applicants.release.reason'),
        confirmLabel: t('applicants.release.action'),
        danger: true,
        optional: true,
        maxLength: reasonLength,
        onSubmit: (reason) =>
          take(
            'release',
            () => release({ ...request, body: { reason } }),
            t('applicants.release.done', { name }),
          ),
      }),
  };

  const onDay: ApplicantActions['onDay'] = {
    mark_no_show: async ({ bookingId, date }) =>
      (await confirm({
        title: t('applicants.mark_no_show.title', { name }),
        message: t('applicants.mark_no_show.message', {
          day: format.day(date),
        }),
        confirmLabel: t('applicants.mark_no_show.action'),
        danger: true,
      })) &&
      take(
        bookingId,
        () => markNoShow({ params: { id: bookingId } }),
        t('applicants.mark_no_show.done'),
      ),
    undo_no_show: ({ bookingId }) =>
      take(
        bookingId,
        () => undoNoShow({ params: { id: bookingId } }),
        t('applicants.undo_no_show.done'),
      ),
    repost: ({ bookingId, date }) =>
      take(
        bookingId,
        () => repostDay({ params: { id: bookingId } }),
        t('applicants.repost.done', { day: format.day(date) }),
      ),
  };

  return { decide, onDay, pending };
}
