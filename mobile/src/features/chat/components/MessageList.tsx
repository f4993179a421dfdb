import type { Message } from '@mendshift/contract/chat';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { space } from '@/theme';
import { Bubble } from './Bubble';

interface MessageListProps {
  /** Newest first. */
  messages: Message[];
  userId: string;
  seenThrough: number;
  above: ReactNode;
  below: ReactNode;
  onTopReached: () => void;
  ref: Ref<FlatList<Message>>;
}

const runGapMs = 5 * 60_000;

export function MessageList({
  messages,
  userId,
  seenThrough,
  above,
  below,
  onTopReached,
  ref,
}: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const lastSeen = messages.find(
    ({ senderId, number }) => senderId === userId && number <= seenThrough,
  );

  function captionOf(
    message: Message,
    next: Message | undefined,
  ): string | undefined {
    const time = format.timeOf(message.sentAt);
    if (message === lastSeen) return t('chat.read', { time });
    const runsOn =
      next?.senderId === message.senderId &&
      Date.parse(next.sentAt) - Date.parse(message.sentAt) < runGapMs;
    return runsOn ? undefined : time;
  }

  return (
    <FlatList
      ref={ref}
      inverted
      role="log"
      aria-label={t('chat.messages')}
      tabIndex={0}
      data={messages}
      renderItem={({ item, index }) => {
        const date = format.dateOf(item.sentAt);
        const previous = messages[index + 1];
        return (
          <Column style={styles.row}>
            {(!previous || format.dateOf(previous.sentAt) !== date) && (
              <Text
                variant="caption"
                weight="medium"
                color="quiet"
                align="center"
                style={styles.day}
              >
                {format.relativeDay(date, today)}
              </Text>
            )}
            <Bubble
              body={item.body}
              isMine={item.senderId === userId}
              caption={captionOf(item, messages[index - 1])}
            />
          </Column>
        );
      }}
      ListHeaderComponent={<Column style={styles.row}>{below}</Column>}
      ListFooterComponent={<Column>{above}</Column>}
      ListFooterComponentStyle={styles.above}
      contentContainerStyle={styles.content}
      initialNumToRender={20}
      onEndReached={onTopReached}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: space.xs },
  above: { flexGrow: 1, justifyContent: 'center' },
  row: { gap: space.xs, paddingTop: space.xs },
  day: { paddingVertical: space.sm },
});
