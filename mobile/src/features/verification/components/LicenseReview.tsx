import type { License, Profile } from '@mendshift/contract/clinicians';
import type { Submission } from '@mendshift/contract/verification';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { DocumentViewer } from '@/features/files/components/DocumentViewer';
import { FileList } from '@/features/files/components/FileList';
import { useFormat } from '@/hooks/useFormat';
import { Fact } from './Fact';
import { VerificationTag } from './VerificationTag';

interface LicenseReviewProps {
  holder: Profile;
  license: License;
  duplicates: Submission['duplicates'];
  onOpenAccount: (userId: string) => void;
}

/** All that was typed about a license, right above its documents. */
export function LicenseReview({
  holder,
  license,
  duplicates,
  onOpenAccount,
}: LicenseReviewProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card gap="md">
      <Row>
        <Text role="heading" aria-level={2} variant="heading" grow>
          {t('verification.submission.license', {
            state: format.state(license.state),
          })}
        </Text>
        <VerificationTag status={license.status} />
      </Row>
      {duplicates.map(({ userId, name }) => (
        <Banner
          key={userId}
          tone="danger"
          icon="copy"
          title={t('verification.submission.duplicate')}
          message={t('verification.submission.duplicateMessage', { name })}
          action={{
            label: t('verification.submission.openDuplicate'),
            onPress: () => onOpenAccount(userId),
          }}
        />
      ))}
      <Row wrap gap="md" align="flex-start">
        <Fact
          label={t('verification.submission.fields.name')}
          value={holder.name}
        />
        <Fact
          label={t('verification.submission.fields.discipline')}
          value={holder.discipline}
        />
        <Fact label={t('profile.licenses.number')} value={license.number} />
        <Fact
          label={t('verification.submission.expiry')}
          value={format.date(license.expiry)}
        />
      </Row>
      {license.status === 'pending' ? (
        license.files.map((file) => (
          <DocumentViewer key={file.id} file={file} />
        ))
      ) : (
        <FileList files={license.files} />
      )}
    </Card>
  );
}
