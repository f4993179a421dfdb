import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space, useIsWide } from '@/theme';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

export interface TopBarProps {
  title: string;
  onBack?: () => void;
  /** Icon buttons or a menu, at the bar's end. */
  actions?: ReactNode;
  /** Pinned on a white band below the bar: a date strip, a search field. */
  header?: ReactNode;
}

/** The yellow bar of a phone; a plain heading in a wide window, where the side bar is the yellow one. */
export function TopBar({
  title,
  onBack,
  actions,
  header,
}: TopBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const { top } = useSafeAreaInsets();

  return (
    <View style={(isWide || Boolean(header)) && styles.band}>
      <View style={[{ paddingTop: top }, !isWide && styles.bar]}>
        <Column style={[styles.line, isWide && styles.wideLine]}>
          {onBack && (
            <View style={styles.back}>
              <IconButton
                icon="arrow-left"
                label={t('kit.back')}
                onPress={onBack}
              />
            </View>
          )}
          <Text
            role="heading"
            variant={isWide ? 'headline' : 'title'}
            numberOfLines={1}
            grow
            style={isWide && styles.title}
          >
            {title}
          </Text>
          <Row
            gap={isWide ? 'md' : 'none'}
            style={isWide ? styles.wideActions : styles.actions}
          >
            {actions}
          </Row>
        </Column>
      </View>
      {header ? (
        <Column style={[styles.header, !isWide && styles.belowBar]}>
          {header}
        </Column>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  band: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  bar: { backgroundColor: colors.bar },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 60,
  },
  wideLine: {
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: 74,
    paddingVertical: space.md,
  },
  title: { minWidth: 160 },
  wideActions: { maxWidth: '100%' },
  back: { marginLeft: -space.md },
  actions: { marginRight: -space.md },
  header: { gap: space.sm, paddingBottom: space.sm },
  belowBar: { paddingTop: space.sm },
}));
