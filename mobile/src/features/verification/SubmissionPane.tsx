import type { Submission } from '@mendshift/contract/verification';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Pane } from '@/components/ui/Pane';
import { QueryState } from '@/components/ui/QueryState';
import { useGo } from '@/hooks/useGo';
import { useGetSubmissionQuery } from './api';
import { DecisionBar } from './components/DecisionBar';
import { SubmissionDetails } from './components/SubmissionDetails';
import { useDecisions } from './useDecisions';

interface Onward {
  onDecided?: () => void;
  /** Offered once this one needs no decision. */
  onNext?: () => void;
}

export function SubmissionPane({
  userId,
  ...onward
}: Onward & { userId: string }): ReactNode {
  const query = useGetSubmissionQuery({ params: { userId } });
  return (
    <QueryState query={query}>
      {(submission) => (
        <Loaded {...onward} submission={submission} onRefresh={query.refetch} />
      )}
    </QueryState>
  );
}

interface LoadedProps extends Onward {
  submission: Submission;
  onRefresh: () => unknown;
}

function Loaded({
  submission,
  onRefresh,
  onDecided,
  onNext,
}: LoadedProps): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const decisions = useDecisions(submission, {
    onDecided,
    onRefused: onRefresh,
  });
  const next = onNext && (
    <Button
      icon="arrow-right"
      label={t('verification.decide.next')}
      onPress={onNext}
    />
  );
  return (
    <Pane
      onRefresh={onRefresh}
      footer={submission.request ? <DecisionBar {...decisions} /> : next}
    >
      <SubmissionDetails
        submission={submission}
        onOpenAccount={(userId) => go.to('Submission', { userId })}
      />
      {submission.canRevoke && (
        <Button
          variant="danger"
          icon="shield-off"
          label={t('verification.decide.revoke.button')}
          disabled={decisions.isOutdated}
          onPress={decisions.revoke}
        />
      )}
    </Pane>
  );
}
