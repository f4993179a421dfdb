import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface FactProps {
  label: string;
  value: string;
  note?: string;
}

/** Something typed, for the verifier to check. It can be copied into a state board's lookup. */
export function Fact({ label, value, note }: FactProps): ReactNode {
  return (
    <Stack gap="none" style={styles.fact}>
      <Text variant="caption" color="quiet">
        {label}
      </Text>
      <Text variant="heading" selectable>
        {value}
      </Text>
      {note ? <Text color="quiet">{note}</Text> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ fact: { flexGrow: 1, flexBasis: 120 } });
