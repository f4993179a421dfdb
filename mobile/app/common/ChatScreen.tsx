import type { Thread } from '@mendshift/contract/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Split } from '@/components/ui/Split';
import type { ScreenProps } from '@/constants/screens';
import { useUser } from '@/features/auth/useUser';
import { useListThreadsInfiniteQuery } from '@/features/chat/api';
import { ThreadCard } from '@/features/chat/components/ThreadCard';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useNow';
import { useIsWide } from '@/theme';
import { TitledThread } from './ThreadScreen';

export function ChatScreen({
  route,
  navigation,
}: ScreenProps<'Chat'>): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const isWide = useIsWide();
  const today = useToday();
  const { id: userId } = useUser();
  const threads = useListThreadsInfiniteQuery();
  const selected = isWide ? route.params?.selected : undefined;

  function sectionOf({ unread, lastMessage }: Thread): string {
    if (unread[userId]) return t('chat.sections.unread');
    return lastMessage ? t('chat.sections.read') : t('chat.sections.empty');
  }

  function open(threadId: string): void {
    if (isWide) navigation.setParams({ selected: threadId });
    else go.to('Thread', { threadId });
  }

  return (
    <Split
      icon="message-circle"
      favor="detail"
      placeholder={t('chat.choose')}
      detail={selected && <TitledThread key={selected} threadId={selected} />}
    >
      <Screen title={t('common.screens.Chat')} scroll={false}>
        <PagedList
          query={threads}
          keyOf={({ id }) => id}
          sectionOf={sectionOf}
          renderItem={(thread) => (
            <ThreadCard
              thread={thread}
              userId={userId}
              today={today}
              selected={thread.id === selected}
              onPress={() => open(thread.id)}
            />
          )}
          empty={<NoThreads />}
        />
      </Screen>
    </Split>
  );
}

function NoThreads(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const isFacility = useUser().role === 'facility';

  return (
    <EmptyState
      icon="message-circle"
      title={t('chat.empty.title')}
      message={
        isFacility ? t('chat.empty.facility') : t('chat.empty.clinician')
      }
      action={
        isFacility
          ? {
              label: t('chat.empty.seeApplicants'),
              onPress: () => go.to('Applicants'),
            }
          : { label: t('chat.empty.findShifts'), onPress: () => go.to('Find') }
      }
    />
  );
}
