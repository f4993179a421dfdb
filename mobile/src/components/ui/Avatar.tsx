import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useToneFill } from './tint';

const sizes = {
  small: { side: 30, variant: 'caption' },
  regular: { side: 40, variant: 'body' },
  large: { side: 64, variant: 'headline' },
} as const;

const nameTones: Tone[] = ['violet', 'success', 'danger', 'info', 'warning'];

interface AvatarProps {
  name?: string;
  icon?: IconName;
  tone?: Tone;
  size?: keyof typeof sizes;
}

/** A name's initials or an icon in a circle. With neither, the dashed outline of an open place. */
export function Avatar({
  name = '',
  icon,
  tone = toneOf(name),
  size = 'regular',
}: AvatarProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useToneFill(tone);
  const { side, variant } = sizes[size];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: side, height: side },
        name || icon ? { backgroundColor } : styles.vacant,
      ]}
    >
      {icon ? (
        <Icon name={icon} color={tone} size={Math.round(side * 0.45)} />
      ) : (
        <Text
          variant={variant}
          weight="bold"
          color={tone}
          allowFontScaling={false}
        >
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

function initialsOf(name: string): string {
  const [first = '', ...others] = name
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

function toneOf(name: string): Tone {
  const sum = Array.from(name).reduce(
    (total, letter) => total + letter.charCodeAt(0),
    0,
  );
  return (name ? nameTones[sum % nameTones.length] : undefined) ?? 'info';
}

const useStyles = makeStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  vacant: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.placeholder,
  },
}));
