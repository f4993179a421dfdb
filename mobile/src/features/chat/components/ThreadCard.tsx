import type { Thread } from '@mendshift/contract/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useShiftWords } from '@/features/shifts/useShiftWords';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';

interface ThreadCardProps {
  thread: Thread;
  userId: string;
  today: string;
  selected: boolean;
  onPress: () => void;
}

export function ThreadCard({
  thread,
  userId,
  today,
  ...card
}: ThreadCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useShiftWords();
  const { name, shift, lastMessage, lastMessageAt } = thread;
  const unread = thread.unread[userId] ?? 0;

  const about =
    shift && `${words.title(shift)} · ${format.monthDay(shift.date)}`;
  const date = format.dateOf(lastMessageAt);
  const when =
    lastMessage &&
    (date === today ? format.timeOf(lastMessageAt) : format.monthDay(date));
  const text =
    lastMessage &&
    (lastMessage.body?.replace(/\s+/g, ' ') ?? t('chat.removed'));
  const preview =
    text && lastMessage.senderId === userId
      ? t('chat.fromYou', { text })
      : text;
  const spoken = [
    name,
    unread > 0 && t('chat.unread', { count: unread }),
    about,
    preview,
    when,
  ];

  return (
    <Card
      {...card}
      tone={unread > 0 ? 'info' : undefined}
      label={spoken.filter(Boolean).join(', ')}
    >
      <Row gap="md">
        <Avatar name={name} />
        <Stack gap="none" grow>
          <Row align="baseline">
            <Text variant="heading" numberOfLines={1} grow>
              {name}
            </Text>
            <Text variant="caption" color="quiet">
              {when}
            </Text>
          </Row>
          {about ? (
            <Text
              variant="caption"
              weight="medium"
              color="link"
              numberOfLines={1}
            >
              {about}
            </Text>
          ) : null}
          {preview ? (
            <Row style={styles.preview}>
              <Text
                color={unread > 0 ? 'text' : 'quiet'}
                weight={unread > 0 ? 'medium' : 'regular'}
                numberOfLines={1}
                grow
              >
                {preview}
              </Text>
              <Badge count={unread} />
            </Row>
          ) : null}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ preview: { marginTop: space.xs } });
