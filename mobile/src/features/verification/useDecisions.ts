import {
  maxReasonLength,
  type Submission,
} from '@mendshift/contract/verification';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompt } from '@/components/ui/questions';
import { attempt, showSuccess } from '@/services/feedback';
import {
  useApproveSubmissionMutation,
  useRejectSubmissionMutation,
  useRevokeAccountMutation,
} from './api';

export interface Decisions {
  approve: () => void;
  reject: () => void;
  revoke: () => void;
  isApproving: boolean;
  /** It was edited while open. */
  isOutdated: boolean;
  acknowledge: () => void;
}

interface Outcomes {
  onDecided?: () => void;
  onRefused: () => unknown;
}

export function useDecisions(
  submission: Submission,
  { onDecided, onRefused }: Outcomes,
): Decisions {
  const { t } = useTranslation();
  const prompt = usePrompt();
  const [approve, approval] = useApproveSubmissionMutation();
  const [reject] = useRejectSubmissionMutation();
  const [revoke] = useRevokeAccountMutation();
  // The screen refreshes by itself, so the newest revision is not always one that the verifier has read.
  const [readRevision, setReadRevision] = useState(submission.revision);

  const revision = submission.request ? readRevision : submission.revision;
  const params = { userId: submission.userId };
  const name = submission.name ?? submission.email;
  const reasonField = {
    label: t('verification.decide.reason'),
    maxLength: maxReasonLength,
    danger: true,
  };

  function decide(
    send: () => { unwrap: () => Promise<Submission> },
    done: string,
  ): Promise<boolean> {
    return attempt(
      async () => {
        await send().unwrap();
        showSuccess(done);
        onDecided?.();
      },
      () => {
        onRefused();
        return false;
      },
    );
  }

  return {
    approve: () =>
      void decide(
        () => approve({ params, body: { revision } }),
        t('verification.decide.approved', { name }),
      ),
    reject: () =>
      void prompt({
        ...reasonField,
        title: t('verification.decide.reject.title'),
        message: t('verification.decide.reject.message', { name }),
        placeholder: t('verification.decide.reject.placeholder'),
        confirmLabel: t('verification.decide.reject.label'),
        onSubmit: (reason) =>
          decide(
            () => reject({ params, body: { revision, reason } }),
            t('verification.decide.reject.done', { name }),
          ),
      }),
    revoke: () =>
      void prompt({
        ...reasonField,
        title: t('verification.decide.revoke.title', { name }),
        message: t(`verification.decide.revoke.${submission.role}`),
        confirmLabel: t('verification.decide.revoke.label'),
        onSubmit: (reason) =>
          decide(
            () => revoke({ params, body: { revision, reason } }),
            t('verification.decide.revoke.done'),
          ),
      }),
    isApproving: approval.isLoading,
    isOutdated: revision !== submission.revision,
    acknowledge: () => setReadRevision(submission.revision),
  };
}
