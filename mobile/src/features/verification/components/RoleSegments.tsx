import { signUpRoles } from '@mendshift/contract/auth';
import type { Account } from '@mendshift/contract/verification';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/ui/Segments';

type Role = Account['role'];

interface RoleSegmentsProps {
  value: Role | undefined;
  onChange: (role: Role | undefined) => void;
  counts?: Record<Role, number>;
}

export function RoleSegments({
  value,
  onChange,
  counts,
}: RoleSegmentsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Segments<Role | 'all'>
      label={t('verification.roles.label')}
      options={[
        { value: 'all', label: t('verification.roles.all') },
        ...signUpRoles.map((role) => ({
          value: role,
          label: t(`verification.roles.${role}`),
          count: counts?.[role],
        })),
      ]}
      value={value ?? 'all'}
      onChange={(role) => onChange(role === 'all' ? undefined : role)}
    />
  );
}
