import type { Message } from '@mendshift/contract/chat';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { InfoRow } from '@/components/ui/InfoRow';
import type { PagedQuery } from '@/components/ui/PagedList';
import { QueryState } from '@/components/ui/QueryState';
import { Stack } from '@/components/ui/Stack';
import { useUser } from '@/features/auth/useUser';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { toApiError } from '@/services/api';
import { useGetThreadQuery } from '../api';
import {
  messageLeft,
  messageQueued,
  refusalChanged,
  sendingResumed,
  type Unsent,
} from '../outboxSlice';
import { useConversation, useMarkRead } from '../useConversation';
import { Bubble, FailedBubble } from './Bubble';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { PinnedShift } from './PinnedShift';

/** The composer and the outbox show even when nothing has loaded, because chat works offline. */
export function ThreadPane({ threadId }: { threadId: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id: userId } = useUser();
  const list = useRef<FlatList<Message>>(null);
  const { data: thread, error } = useGetThreadQuery({
    params: { id: threadId },
  });
  const { history, messages, unsent } = useConversation(threadId);
  const isMissing = ['not_found', 'invalid'].includes(toApiError(error).code);
  const isEmpty = messages.length + unsent.length === 0;
  useMarkRead(thread, messages[0]?.number);

  function send(body: string): void {
    dispatch(messageQueued(threadId, body));
    list.current?.scrollToOffset({ offset: 0 });
  }

  const greeting = thread && (
    <EmptyState
      icon="message-circle"
      title={t('chat.start.title', { name: thread.name })}
      message={t('chat.start.message')}
    />
  );

  return (
    <Stack gap="none" grow>
      {thread?.shift && (
        <PinnedShift
          shift={thread.shift}
          applicationId={thread.applicationId}
        />
      )}
      <MessageList
        ref={list}
        messages={messages}
        userId={userId}
        seenThrough={thread?.seenThrough ?? 0}
        above={
          <QueryState query={history}>
            {() => (isEmpty ? greeting : <Earlier history={history} />)}
          </QueryState>
        }
        below={unsent.map((message) => (
          <Waiting key={message.clientId} message={message} />
        ))}
        onTopReached={() =>
          history.hasNextPage && !history.isFetching && history.fetchNextPage()
        }
      />
      {!isMissing && (
        <ActionBar>
          {thread?.blocked ? (
            <InfoRow icon="slash">{t(`refusals.${thread.blocked}`)}</InfoRow>
          ) : (
            <Composer threadId={threadId} onSend={send} />
          )}
        </ActionBar>
      )}
    </Stack>
  );
}

function Earlier({ history }: { history: PagedQuery<Message> }): ReactNode {
  const { t } = useTranslation();
  if (!history.hasNextPage) return null;

  return (
    <Button
      variant="text"
      size="small"
      label={t('chat.earlier')}
      loading={history.isFetching}
      onPress={history.fetchNextPage}
    />
  );
}

function Waiting({ message }: { message: Unsent }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isStalled = useAppSelector(({ outbox }) => outbox.isStalled);
  const { clientId, body, refusal } = message;
  if (!isStalled && !refusal)
    return <Bubble isMine body={body} caption={t('chat.sending')} />;

  function retry(): void {
    dispatch(refusalChanged({ clientId, refusal: undefined }));
    dispatch(sendingResumed());
  }

  return (
    <FailedBubble
      message={message}
      onRetry={retry}
      onDiscard={() => dispatch(messageLeft(clientId))}
    />
  );
}
