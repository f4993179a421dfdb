import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles, radius, space } from '@/theme';
import type { Unsent } from '../outboxSlice';

interface BubbleProps {
  body: string | null;
  isMine: boolean;
  /** Its time and read mark. Left out within a run of messages. */
  caption?: string;
}

export function Bubble({ body, isMine, caption }: BubbleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const theirInk = body === null ? 'quiet' : 'text';

  return (
    <Stack gap="xs" align={isMine ? 'flex-end' : 'flex-start'}>
      <View
        testID="message"
        style={[
          styles.bubble,
          styles.narrow,
          isMine ? styles.mine : styles.theirs,
        ]}
      >
        <Text variant="large" color={isMine ? 'onAction' : theirInk} selectable>
          {body ?? t('chat.removed')}
        </Text>
      </View>
      {caption ? (
        <Text variant="caption" color="quiet" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
    </Stack>
  );
}

interface FailedBubbleProps {
  message: Unsent;
  onRetry: () => void;
  onDiscard: () => void;
}

export function FailedBubble({
  message: { body, refusal },
  onRetry,
  onDiscard,
}: FailedBubbleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row
      gap="none"
      align="flex-start"
      justify="flex-end"
      style={styles.caption}
    >
      <IconButton
        icon="trash-2"
        size="small"
        color="quiet"
        label={t('chat.discard')}
        onPress={onDiscard}
      />
      <Touchable onPress={onRetry} style={[styles.narrow, styles.retry]}>
        <View style={[styles.bubble, styles.mine, styles.failed]}>
          <Text variant="large">{body}</Text>
        </View>
        <Row gap="xs">
          <Icon name="alert-circle" size={14} color="danger" />
          <Text variant="caption" weight="medium" color="danger">
            {t('chat.notSent')}
          </Text>
        </Row>
        {refusal ? (
          <Text variant="caption" color="danger" align="right">
            {refusal}
          </Text>
        ) : null}
      </Touchable>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.sheet,
  },
  narrow: { maxWidth: '80%' },
  mine: { backgroundColor: colors.action, borderBottomRightRadius: space.xs },
  theirs: { backgroundColor: colors.card, borderBottomLeftRadius: space.xs },
  failed: { backgroundColor: tones.info.fill },
  retry: { alignItems: 'flex-end', gap: space.xs, borderRadius: radius.field },
  caption: { marginBottom: space.xs },
}));
