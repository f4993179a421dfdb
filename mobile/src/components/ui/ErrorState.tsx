import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '@/services/api/errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  isRetrying?: boolean;
}

export function ErrorState({
  error,
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const { code, message } = toApiError(error);
  const retry = {
    label: t('common.retry'),
    onPress: onRetry,
    loading: isRetrying,
  };

  if (code === 'not_found')
    return (
      <EmptyState icon="search" title={t('kit.missing')} message={message} />
    );
  if (code === 'offline')
    return (
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title={message}
        message={t('kit.offlineHint')}
        action={retry}
      />
    );
  return (
    <EmptyState
      icon="alert-triangle"
      tone="danger"
      title={t('kit.loadFailed')}
      message={message}
      action={retry}
    />
  );
}
