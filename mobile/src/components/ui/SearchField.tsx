import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** Says what can be searched for. It is the placeholder too. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  maxLength?: number;
  autoFocus?: boolean;
  grow?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      hideLabel
      icon="search"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <View style={styles.clear}>
            <IconButton
              icon="x"
              size="small"
              color="quiet"
              label={t('kit.clear')}
              onPress={() => props.onChange('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -space.md } });
