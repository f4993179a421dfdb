import type { VerificationStatus } from '@mendshift/contract/core';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { StatusTag } from './StatusTag';

interface IdentityProps {
  name: string;
  /** A discipline or a type of facility. */
  kind: string;
  status: VerificationStatus;
  /** More tags. */
  children?: ReactNode;
}

/** Who an account is, at the head of its page. */
export function Identity({
  name,
  kind,
  status,
  children,
}: IdentityProps): ReactNode {
  return (
    <Row gap="md">
      <Avatar name={name} size="large" />
      <Stack gap="xs" grow>
        <Stack gap="none">
          <Text role="heading" aria-level={2} variant="title">
            {name}
          </Text>
          <Text color="quiet">{kind}</Text>
        </Stack>
        <Row wrap>
          <StatusTag status={status} />
          {children}
        </Row>
      </Stack>
    </Row>
  );
}
