import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '@/theme';
import { Text } from './Text';

type PhrasesProps = Pick<
  ComponentProps<typeof Text>,
  'variant' | 'color' | 'weight' | 'grow'
> & { children: string };

// After a middle dot, or before the time of day that ends a line.
const seam = /(?<= · )|(?<= )(?=\d+:\d\d [ap]\.?m\.?(?: [a-z]{3,4})?$)/i;

/** Facts such as "day · hours". On the smallest phones they wrap as wholes, so "4:30 PM" is never parted. */
export function Phrases({ grow, children, ...look }: PhrasesProps): ReactNode {
  if (!useIsNarrow())
    return (
      <Text {...look} grow={grow}>
        {children}
      </Text>
    );

  return (
    <View style={grow ? styles.grow : styles.shrink}>
      {children.split('\n').map((line, row) => (
        <View key={row} style={styles.line}>
          {line.split(seam).map((phrase, place) => (
            <Text key={place} {...look}>
              {phrase}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap' },
});
