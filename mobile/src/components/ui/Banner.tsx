import type { ReactNode } from 'react';
import type { Tone } from '@/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Link, type Action } from './Link';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

const toneIcons: Partial<Record<Tone, IconName>> = {
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
  /** Goes below the words, at full width. */
  children?: ReactNode;
}

export function Banner({
  tone = 'info',
  icon = toneIcons[tone] ?? 'info',
  title,
  message,
  action,
  children,
}: BannerProps): ReactNode {
  return (
    <Card tone={tone}>
      <Row role={tone === 'danger' ? 'alert' : 'status'} align="flex-start">
        <Icon name={icon} color={tone} size={20} />
        <Stack gap="xs" grow>
          {title ? <Text weight="bold">{title}</Text> : null}
          {message ? (
            <Text color={title ? 'quiet' : 'text'}>{message}</Text>
          ) : null}
          {action && <Link {...action} />}
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
