import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { fonts, makeStyles, radius, touchTarget, typeScale } from '@/theme';
import { Row } from './Row';
import { SliderTrack } from './SliderTrack';
import { Stack } from './Stack';
import { Text } from './Text';
import { useTypedNumber, type NumberProps } from './useTypedNumber';

interface SliderProps extends NumberProps {
  label: string;
  unit: string;
}

/** A slider paired with a field, so that an exact number can be typed. */
export function Slider({
  label,
  unit,
  step = 1,
  ...range
}: SliderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { number, set, input } = useTypedNumber(range);
  return (
    <Stack gap="none">
      <Row>
        <Text variant="heading" grow>
          {label}
        </Text>
        <TextInput
          {...input}
          aria-label={`${label}, ${unit}`}
          style={styles.input}
        />
        <Text weight="bold">{unit}</Text>
      </Row>
      <SliderTrack
        label={t('kit.slider', { name: label })}
        value={number}
        min={range.min}
        max={range.max}
        step={step}
        onChange={set}
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    width: 60,
    minHeight: touchTarget,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: typeScale.large.fontSize,
    textAlign: 'center',
  },
}));
