import { placesRoutes, zip, type ZipArea } from '@mendshift/contract/places';
import { skipToken } from '@reduxjs/toolkit/query';
import { api, queryFor } from '@/services/api';

const placesApi = api.injectEndpoints({
  endpoints: (build) => ({
    lookUpZip: queryFor(build, placesRoutes.lookUpZip),
    getMap: queryFor(build, placesRoutes.getMap),
  }),
});

export const { useGetMapQuery, useLazyLookUpZipQuery } = placesApi;

/** Undefined until a whole ZIP code is typed and looked up, and null if it is unknown. */
export function useZipArea(
  typed: string | undefined,
): ZipArea | null | undefined {
  const { data: code } = zip.safeParse(typed);
  const { currentData } = placesApi.useLookUpZipQuery(
    code ? { params: { zip: code } } : skipToken,
    { refetchOnFocus: false },
  );
  return currentData?.area;
}
