import {
  use,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, space, typeScale } from '@/theme';
import { Row } from './Row';
import { RevealContext } from './Scroller';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
  /** Takes an equal share of its row. */
  grow?: boolean;
  /** Lets a form bring the field into sight. */
  ref?: Ref<{ focus: () => void }>;
}

interface FieldFrameProps extends FieldProps {
  counter?: string;
  children: ReactNode;
}

/** The label above any input, and the hint or error below it. */
export function Field({
  label,
  hideLabel,
  optional,
  hint,
  error,
  grow,
  counter,
  ref,
  children,
}: FieldFrameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const note = error ?? hint;
  const frame = useRef<View>(null);
  const reveal = use(RevealContext);
  useImperativeHandle(ref, () => ({
    focus: () => {
      if (frame.current) reveal?.(frame.current);
    },
  }));

  return (
    <View
      ref={frame}
      collapsable={false}
      style={[styles.field, grow && styles.grow]}
    >
      {!hideLabel && (
        <Text variant="label">
          {label}
          {optional && (
            <Text
              weight="regular"
              color="quiet"
            >{` ${t('kit.optional')}`}</Text>
          )}
        </Text>
      )}
      {children}
      {Boolean(note ?? counter) && (
        <Row align="flex-start">
          <Text
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'danger' : 'quiet'}
            grow
          >
            {note}
          </Text>
          {counter !== undefined && (
            <Text variant="caption" color="quiet">
              {counter}
            </Text>
          )}
        </Row>
      )}
    </View>
  );
}

/** The box that every input is drawn in. */
export const useFieldStyles = makeStyles(({ colors, tones }) => ({
  field: { gap: space.xs },
  grow: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 46,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.action,
    boxShadow: `0 0 0 1px ${colors.action}`,
  },
  invalid: { borderColor: tones.danger.text },
  locked: { backgroundColor: colors.track, opacity: 1 },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontFamily: typeScale.large.fontFamily,
    fontSize: typeScale.large.fontSize,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
