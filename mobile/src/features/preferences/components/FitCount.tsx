import type { preferencesBody } from '@mendshift/contract/preferences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDebounced } from '@/hooks/useDebounced';
import { usePreviewFitsQuery } from '../api';

/** How many open shifts would fit the preferences as they stand in the form. */
export function FitCount({
  draft,
}: {
  draft: z.input<typeof preferencesBody>;
}): ReactNode {
  const { t } = useTranslation();
  const body = useDebounced(draft);
  const skip = body.shiftTypes.length === 0;
  const { data, isError } = usePreviewFitsQuery({ body }, { skip });
  if (isError) return null;

  const count = skip ? 0 : data?.fits;

  function describe(): string {
    if (count === undefined) return t('preferences.fits.counting');
    if (count > 0) return t('preferences.fits.some', { count });
    return t(
      data?.hasHome === false
        ? 'preferences.fits.noHome'
        : 'preferences.fits.none',
    );
  }

  return (
    <Row aria-live="polite" justify="center">
      <Icon
        name={count ? 'check-circle' : 'search'}
        size={15}
        color={count ? 'success' : 'quiet'}
      />
      <Text variant="label" color={count ? 'success' : 'quiet'}>
        {describe()}
      </Text>
    </Row>
  );
}
