import type { Submission } from '@mendshift/contract/verification';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Identity } from '@/components/ui/Identity';
import { InfoRow } from '@/components/ui/InfoRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { ProfileCard } from '@/features/clinicians/components/ProfileCard';
import { FacilityDetails } from '@/features/facilities/components/FacilityDetails';
import { FileList } from '@/features/files/components/FileList';
import { useFormat } from '@/hooks/useFormat';
import { DecisionHistory } from './DecisionHistory';
import { Fact } from './Fact';
import { VerificationTag } from './VerificationTag';
import { LicenseReview } from './LicenseReview';

interface SubmissionDetailsProps {
  submission: Submission;
  onOpenAccount: (userId: string) => void;
}

export function SubmissionDetails({
  submission,
  onOpenAccount,
}: SubmissionDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { profile, duplicates, decisions } = submission;
  const pendingFirst = [...(profile?.licenses ?? [])].sort(
    (a, b) => Number(b.status === 'pending') - Number(a.status === 'pending'),
  );
  return (
    <>
      <Who {...submission} />
      <WhatToCheck {...submission} />
      {profile &&
        pendingFirst.map((license) => (
          <LicenseReview
            key={license.id}
            holder={profile}
            license={license}
            duplicates={duplicates.filter(
              ({ licenseId }) => licenseId === license.id,
            )}
            onOpenAccount={onOpenAccount}
          />
        ))}
      {profile && profile.certifications.length > 0 && (
        <Card title={t('profile.certifications.title')}>
          <FileList files={profile.certifications} />
        </Card>
      )}
      <DecisionHistory decisions={decisions} />
    </>
  );
}

function Who({
  profile,
  facility,
  email,
  role,
  request,
  submittedAt,
}: Submission): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const submitted =
    request && submittedAt ? (
      <InfoRow icon="inbox">
        {t('verification.submission.submitted', {
          when: format.stamp(submittedAt),
        })}
      </InfoRow>
    ) : null;
  if (profile)
    return (
      <ProfileCard profile={profile} email={email}>
        {submitted}
      </ProfileCard>
    );
  if (facility)
    return (
      <FacilityDetails facility={facility} email={email}>
        {submitted}
      </FacilityDetails>
    );
  return (
    <Card gap="md">
      <Identity name={email} kind={t(`verification.role.${role}`)}>
        <VerificationTag status="draft" />
      </Identity>
      <Text color="quiet">{t('verification.submission.notSetUp')}</Text>
    </Card>
  );
}

/** Why an account that has been decided before is back. */
function WhatToCheck({
  request,
  changes,
  decisions: [latest],
}: Submission): ReactNode {
  const { t } = useTranslation();
  if (!request) return null;
  return (
    <>
      {latest && latest.verdict !== 'approved' && (
        <Banner
          tone={latest.verdict === 'revoked' ? 'danger' : 'warning'}
          icon="rotate-ccw"
          title={t(`verification.submission.lastTime.${latest.verdict}`)}
          message={latest.reason ?? undefined}
        />
      )}
      {changes.length > 0 && (
        <Card tone="warning" title={t('verification.submission.changed')}>
          <Row wrap gap="md" align="flex-start">
            {changes.map(({ field, before, after }) => (
              <Fact
                key={field}
                label={t(`verification.submission.fields.${field}`)}
                value={after}
                note={t('verification.submission.was', { before })}
              />
            ))}
          </Row>
        </Card>
      )}
    </>
  );
}
