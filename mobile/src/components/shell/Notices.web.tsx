import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Toaster } from 'sonner';
import { space } from '@/theme';

export function Notices(): ReactNode {
  const { t } = useTranslation();
  return (
    <Toaster
      expand
      position="top-center"
      visibleToasts={2}
      gap={space.sm}
      offset={space.sm}
      mobileOffset={{ top: space.sm, left: 0, right: 0 }}
      containerAriaLabel={t('common.screens.Alerts')}
      toastOptions={{ style: { width: '100%' } }}
    />
  );
}
