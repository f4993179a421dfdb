import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useGo } from '@/hooks/useGo';

export function SettingsButton(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <IconButton
      icon="settings"
      label={t('common.screens.Settings')}
      onPress={() => go.to('Settings')}
    />
  );
}
