import type { Preferences } from '@mendshift/contract/preferences';
import { useState } from 'react';
import { startingFilters, type Filters } from './helpers/filters';

/** Filters start from her preferred distance and shift types, and start again when she changes those. */
export function useFilters(
  preferences: Preferences | undefined,
): [Filters, (filters: Filters) => void] {
  const [chosen, setChosen] = useState<{ basis: string; filters: Filters }>();
  const starting = preferences ? startingFilters(preferences) : {};
  const basis = JSON.stringify(starting);
  if (chosen && chosen.basis !== basis) setChosen(undefined);
  return [
    chosen?.filters ?? starting,
    (filters) => setChosen({ basis, filters }),
  ];
}
