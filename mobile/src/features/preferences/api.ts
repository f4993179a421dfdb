import { preferencesRoutes } from '@mendshift/contract/preferences';
import { feedRoutes } from '@mendshift/contract/shifts';
import { api, mutationFor, queryFor } from '@/services/api';

export const {
  useGetPreferencesQuery,
  useSavePreferencesMutation,
  usePreviewFitsQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getPreferences: queryFor(build, preferencesRoutes.getPreferences),
    savePreferences: mutationFor(build, preferencesRoutes.savePreferences),
    previewFits: queryFor(build, feedRoutes.previewFits, {
      keepUnusedDataFor: 0,
    }),
  }),
});
