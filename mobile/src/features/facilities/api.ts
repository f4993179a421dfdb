import { facilityRoutes } from '@mendshift/contract/facilities';
import { api, mutationFor, queryFor } from '@/services/api';

export const { useGetOwnFacilityQuery, useSaveFacilityMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getOwnFacility: queryFor(build, facilityRoutes.getFacility),
      saveFacility: mutationFor(build, facilityRoutes.saveFacility),
    }),
  });
