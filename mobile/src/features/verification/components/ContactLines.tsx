import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/ui/Stack';
import { space, useIsWide } from '@/theme';

/** One under another on a phone, and side by side where there is room. */
export function ContactLines({ children }: { children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm" style={useIsWide() && styles.flowing}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  flowing: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
});
