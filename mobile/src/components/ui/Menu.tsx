import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Menu as PaperMenu } from 'react-native-paper';
import { radius, space, touchTarget } from '@/theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import type { Action } from './Link';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuItem extends Action {
  icon?: IconName;
  danger?: boolean;
  selected?: boolean;
}

interface MenuProps {
  items: readonly MenuItem[];
  /** The name of the three-dot button. */
  label?: string;
  /** Draws something else in that button's place. */
  anchor?: (open: () => void) => ReactNode;
}

export function Menu({ items, label, anchor }: MenuProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const open = (): void => setIsOpen(true);
  if (items.length === 0) return null;

  return (
    <View>
      {anchor?.(open) ?? (
        <IconButton
          icon="more-vertical"
          label={label ?? t('kit.more')}
          onPress={open}
        />
      )}
      {isOpen && <OpenMenu items={items} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

/** Mounted only while open: in a browser, Paper's menu takes the focus even when it mounts closed. */
function OpenMenu({
  items,
  onClose,
}: Pick<MenuProps, 'items'> & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const opener = document.activeElement;
    return () => {
      if (opener instanceof HTMLElement) opener.focus();
    };
  }, []);

  return (
    <View style={styles.bottomEdge}>
      <PaperMenu
        visible
        onDismiss={onClose}
        anchor={<View style={styles.anchor} />}
        overlayAccessibilityLabel={t('kit.close')}
        contentStyle={styles.menu}
      >
        <View role="menu">
          {items.map((item) => (
            <Touchable
              key={item.label}
              role="menuitem"
              aria-label={item.label}
              aria-current={item.selected}
              onPress={() => {
                onClose();
                item.onPress();
              }}
              style={styles.item}
            >
              {item.icon && (
                <Icon
                  name={item.icon}
                  color={item.danger ? 'danger' : 'quiet'}
                />
              )}
              <Text
                variant="large"
                color={item.danger ? 'danger' : 'text'}
                style={styles.label}
              >
                {item.label}
              </Text>
              {item.selected && <Icon name="check" color="link" />}
            </Touchable>
          ))}
        </View>
      </PaperMenu>
    </View>
  );
}

const styles = StyleSheet.create({
  bottomEdge: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  anchor: { height: 1 },
  menu: { minWidth: 200, borderRadius: radius.card },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touchTarget,
    paddingHorizontal: space.lg,
  },
  label: { flexGrow: 1 },
});
