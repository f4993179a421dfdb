import {
  findState,
  zip as zipCode,
  type AddressInput,
} from '@mendshift/contract/places';
import { useRef, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useLazyLookUpZipQuery, useZipArea } from '../api';

interface AddressFieldsProps {
  field: (
    name: keyof AddressInput,
  ) => Pick<
    ComponentProps<typeof TextField>,
    'value' | 'onChange' | 'error' | 'ref'
  >;
  disabled?: boolean;
}

/** The ZIP code comes first, since it fills in the city and the state. */
export function AddressFields({
  field,
  disabled,
}: AddressFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [zip, city, state] = [field('zip'), field('city'), field('state')];
  const area = useZipArea(String(zip.value ?? ''));
  const [lookUp] = useLazyLookUpZipQuery();
  const lastTyped = useRef<string>(undefined);

  async function changeZip(typed: string): Promise<void> {
    zip.onChange(typed);
    const { data: code } = zipCode.safeParse(typed);
    lastTyped.current = code;
    if (!code) return;
    const { data } = await lookUp({ params: { zip: code } }, true);
    if (!data?.area || lastTyped.current !== code) return;
    city.onChange(data.area.city);
    state.onChange(data.area.state);
  }

  function zipProblem(): string | undefined {
    if (area === null) return t('problems.zip_unknown');
    const typedState = findState(String(state.value ?? ''));
    return area && typedState && typedState !== area.state
      ? t('problems.zip_state', { replace: area })
      : undefined;
  }

  return (
    <Stack>
      <TextField
        {...zip}
        label={t('places.zip')}
        icon="map-pin"
        hint={
          area
            ? t('places.found', {
                city: area.city,
                state: area.state,
                zone: t(`places.zones.${area.timeZone}`),
              })
            : undefined
        }
        error={zip.error ?? zipProblem()}
        inputMode="numeric"
        autoComplete="postal-code"
        disabled={disabled}
        onChange={(typed) => void changeZip(typed)}
      />
      <TextField
        {...field('street')}
        label={t('places.street')}
        autoComplete="street-address"
        autoCapitalize="words"
        disabled={disabled}
      />
      <Row align="flex-start">
        <TextField
          {...city}
          label={t('places.city')}
          autoCapitalize="words"
          disabled={disabled}
          grow
        />
        <View style={styles.state}>
          <TextField
            {...state}
            label={t('places.state')}
            autoCapitalize="characters"
            autoCorrect={false}
            disabled={disabled}
          />
        </View>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ state: { width: '36%' } });
