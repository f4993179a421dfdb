import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { IsInColumn, useGutter } from './Column';
import { Divider } from './Divider';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Scroller } from './Scroller';
import { Stack } from './Stack';
import { Text } from './Text';

export interface OverlayContentProps {
  title: string;
  onClose: () => void;
  /** Something is typed, so a stray tap outside doesn't close it. */
  holdsInput?: boolean;
  /** Stays in sight while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function OverlayContent({
  title,
  onClose,
  footer,
  children,
}: OverlayContentProps): ReactNode {
  const { t } = useTranslation();
  const gutter = useGutter();
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  return (
    <IsInColumn value>
      <Row style={{ paddingLeft: gutter, paddingRight: gutter - space.md }}>
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          style={styles.title}
          grow
        >
          {title}
        </Text>
        <IconButton
          icon="x"
          color="quiet"
          label={t('kit.close')}
          onPress={onClose}
        />
      </Row>
      <Scroller
        style={styles.scroller}
        onLayout={(event) =>
          setRoom(Math.ceil(event.nativeEvent.layout.height))
        }
        onContentSizeChange={(_width, height) => setNeeded(Math.floor(height))}
      >
        <Stack style={[styles.body, { paddingHorizontal: gutter }]}>
          {children}
        </Stack>
      </Scroller>
      {needed > room && <Divider />}
      {footer ? (
        <Stack gap="sm" style={{ padding: gutter, paddingTop: space.sm }}>
          {footer}
        </Stack>
      ) : null}
    </IsInColumn>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: space.sm },
  scroller: { flexGrow: 0 },
  body: { paddingTop: space.xs, paddingBottom: space.lg },
});
