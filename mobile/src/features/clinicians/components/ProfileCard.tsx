import type { Profile } from '@mendshift/contract/clinicians';
import { addressLine } from '@mendshift/contract/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Identity } from '@/components/ui/Identity';
import { InfoRow } from '@/components/ui/InfoRow';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { ContactLines } from '@/features/verification/components/ContactLines';
import { VerificationTag } from '@/features/verification/components/VerificationTag';
import { useFormat } from '@/hooks/useFormat';

interface ProfileCardProps {
  profile: Profile;
  email: string;
  /** Follows the contact details. */
  children?: ReactNode;
}

export function ProfileCard({
  profile,
  email,
  children,
}: ProfileCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card gap="md">
      <Identity
        name={profile.name}
        kind={t(`disciplines.${profile.discipline}`)}
      >
        <VerificationTag status={profile.verification} />
      </Identity>
      <Divider />
      <Row wrap>
        {profile.specialties.map((specialty) => (
          <Tag
            key={specialty}
            tone="info"
            label={t(`specialties.${specialty}`)}
          />
        ))}
      </Row>
      <ContactLines>
        <InfoRow icon="award">
          {t('profile.experience', { count: profile.yearsExp })}
        </InfoRow>
        <InfoRow icon="mail">{email}</InfoRow>
        <InfoRow icon="phone">{format.phone(profile.phone)}</InfoRow>
        {profile.address && (
          <InfoRow icon="home">{addressLine(profile.address)}</InfoRow>
        )}
        {children}
      </ContactLines>
    </Card>
  );
}
