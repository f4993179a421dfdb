import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge as PaperBadge } from 'react-native-paper';
import { fonts } from '@/theme';

const mostShown = 99;

/** A count of things unread or waiting. Zero draws nothing. */
export function Badge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <PaperBadge size={18} style={styles.badge}>
      {count > mostShown ? `${mostShown}+` : count}
    </PaperBadge>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'auto', fontFamily: fonts.bold, fontSize: 11 },
});
