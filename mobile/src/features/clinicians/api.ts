import { profileRoutes } from '@mendshift/contract/clinicians';
import { api, mutationFor, queryFor } from '@/services/api';

export const {
  useGetProfileQuery,
  useSaveProfileMutation,
  useAddLicenseMutation,
  useRemoveLicenseMutation,
  useSaveCertificationsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getProfile: queryFor(build, profileRoutes.getProfile),
    saveProfile: mutationFor(build, profileRoutes.saveProfile),
    addLicense: mutationFor(build, profileRoutes.addLicense),
    removeLicense: mutationFor(build, profileRoutes.removeLicense),
    saveCertifications: mutationFor(build, profileRoutes.saveCertifications),
  }),
});
