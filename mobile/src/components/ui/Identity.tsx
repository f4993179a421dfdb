import type { ReactNode } from 'react';
import { Avatar } from './Avatar';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface IdentityProps {
  name: string;
  /** A discipline or a type of facility. */
  kind: string;
  /** Tags. */
  children: ReactNode;
}

/** Who someone is, at the head of their page. */
export function Identity({ name, kind, children }: IdentityProps): ReactNode {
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
        <Row gap="xs" wrap>
          {children}
        </Row>
      </Stack>
    </Row>
  );
}
