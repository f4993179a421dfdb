import type { ApplicantProfile } from '@mendshift/contract/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

/** Her qualifications, and what has become of the application. */
export function ApplicantRecord({
  profile,
}: {
  profile: ApplicantProfile;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { clinician, shift, licenses, history } = profile;

  return (
    <>
      {clinician.specialties.length > 0 && (
        <Card title={t('applicants.profile.specialties')}>
          <Row gap="xs" wrap>
            {clinician.specialties.map((specialty) => (
              <Tag
                key={specialty}
                label={t(`specialties.${specialty}`)}
                {...(specialty === shift.specialty && {
                  tone: 'success',
                  icon: 'check',
                })}
              />
            ))}
          </Row>
        </Card>
      )}
      {licenses.length > 0 && (
        <Card title={t('applicants.profile.licenses')} gap="xs">
          {licenses.map(({ state, number, expiry }) => (
            <ListRow
              key={`${state} ${number} ${expiry}`}
              icon="shield"
              title={format.state(state)}
              subtitle={t('applicants.profile.license', {
                number,
                date: format.date(expiry),
              })}
            />
          ))}
        </Card>
      )}
      <Card title={t('applicants.profile.history')}>
        {history.map(({ status, closedReason, at }, index) => (
          <Row key={index} align="flex-start">
            <Text grow>
              {closedReason
                ? t(`applicants.closed.${closedReason}`)
                : t(`applicants.status.${status}`)}
            </Text>
            <Text color="quiet">{format.stamp(at)}</Text>
          </Row>
        ))}
      </Card>
    </>
  );
}
