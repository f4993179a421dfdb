import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/theme';
import { IsInColumn, useGutter } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';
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
  return (
    <IsInColumn value>
      <Row style={{ paddingLeft: gutter, paddingRight: gutter - space.md }}>
        <Text role="heading" aria-level={2} variant="title" grow>
          {title}
        </Text>
        <IconButton
          icon="x"
          color="quiet"
          label={t('kit.close')}
          onPress={onClose}
        />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={[styles.body, { paddingHorizontal: gutter }]}
      >
        {children}
      </ScrollView>
      {footer ? (
        <Stack gap="sm" style={{ padding: gutter, paddingTop: space.sm }}>
          {footer}
        </Stack>
      ) : null}
    </IsInColumn>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  body: { gap: space.md, paddingTop: space.xs, paddingBottom: space.lg },
});
