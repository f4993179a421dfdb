import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/screens';
import { useGetThreadQuery } from '@/features/chat/api';
import { ThreadPane } from '@/features/chat/components/ThreadPane';
import { useGo } from '@/hooks/useGo';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  return (
    <TitledThread threadId={route.params.threadId} onBack={useGo().back} />
  );
}

export function TitledThread({
  threadId,
  onBack,
}: {
  threadId: string;
  onBack?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { data: thread } = useGetThreadQuery({ params: { id: threadId } });

  return (
    <Screen
      title={thread?.name ?? t('common.screens.Thread')}
      onBack={onBack}
      scroll={false}
    >
      <ThreadPane threadId={threadId} />
    </Screen>
  );
}
