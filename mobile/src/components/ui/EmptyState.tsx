import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '@/theme';
import { Avatar } from './Avatar';
import { Button } from './Button';
import type { IconName } from './Icon';
import type { Action } from './Link';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  /** What to do next. */
  message?: string;
  action?: Action & { loading?: boolean };
}

export function EmptyState({
  icon,
  tone = 'info',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" gap="lg" style={styles.state}>
      <Avatar icon={icon} tone={tone} size="large" />
      <Stack gap="xs" style={styles.words}>
        {title ? (
          <Text role="heading" aria-level={2} variant="figure" align="center">
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text color="quiet" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: space.xxl, paddingHorizontal: space.lg },
  words: { width: '100%', maxWidth: 320 },
});
