import type { MapData } from '@mendshift/contract/places';
import { useGetMapQuery } from './api';
import { boxAround, type Viewport } from './helpers/viewport';

/** The last box that loaded, so that a view keeps its drawing while the next one comes. */
export function useMapData(view: Viewport): MapData | undefined {
  return useGetMapQuery({ query: boxAround(view) }, { refetchOnFocus: false })
    .data;
}
