import type { ApplicantProfile } from '@mendshift/contract/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Identity } from '@/components/ui/Identity';
import { ListRow } from '@/components/ui/ListRow';
import { Pane } from '@/components/ui/Pane';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { MessageButton } from '@/features/chat/components/MessageButton';
import { useShiftWords } from '@/features/shifts/useShiftWords';
import { useGo } from '@/hooks/useGo';
import { useGetApplicantQuery } from '../api';
import { useApplicantActions } from '../useApplicantActions';
import { ApplicantFacts } from './ApplicantFacts';
import { ApplicantRecord } from './ApplicantRecord';
import { BookedDaysCard } from './BookedDaysCard';
import { DecisionRow, hasDecisionRow } from './DecisionRow';
import { StandingTag } from './StandingTag';

export function ApplicantPane({
  applicationId,
}: {
  applicationId: string;
}): ReactNode {
  const query = useGetApplicantQuery({ params: { id: applicationId } });
  return (
    <QueryState query={query}>
      {(profile) => <Profile profile={profile} onRefresh={query.refetch} />}
    </QueryState>
  );
}

interface ProfileProps {
  profile: ApplicantProfile;
  onRefresh: () => unknown;
}

function Profile({ profile, onRefresh }: ProfileProps): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const words = useShiftWords();
  const actions = useApplicantActions(profile);
  const { clinician, shift, note, days } = profile;

  return (
    <Pane
      onRefresh={onRefresh}
      footer={
        hasDecisionRow(profile) && (
          <DecisionRow applicant={profile} actions={actions} size="regular" />
        )
      }
    >
      <Row>
        <Stack grow>
          <Identity
            name={clinician.name}
            kind={t(`disciplines.${clinician.discipline}`)}
          >
            <StandingTag applicant={profile} />
            <Tag
              tone="info"
              icon="award"
              label={t('applicants.years', { count: clinician.yearsExp })}
            />
          </Identity>
        </Stack>
        {!hasDecisionRow(profile) &&
          profile.closedReason !== 'account_deleted' && (
            <MessageButton shiftId={shift.id} clinicianId={clinician.id} />
          )}
      </Row>
      <Card>
        <ListRow
          icon="calendar"
          title={words.title(shift)}
          subtitle={words.when(shift)}
          onPress={() => go.to('Posting', { shiftId: shift.id })}
        />
        <ApplicantFacts applicant={profile} />
        {note ? <Text selectable>{t('applicants.note', { note })}</Text> : null}
      </Card>
      {days.length > 0 && (
        <BookedDaysCard applicant={profile} actions={actions} />
      )}
      <ApplicantRecord profile={profile} />
    </Pane>
  );
}
