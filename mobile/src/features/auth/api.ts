import { authRoutes } from '@mendshift/contract/auth';
import { api, mutationFor, queryFor } from '@/services/api';

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: mutationFor(build, authRoutes.requestCode),
    verifyCode: mutationFor(build, authRoutes.verifyCode),
    signOut: mutationFor(build, authRoutes.signOut),
    getMe: queryFor(build, authRoutes.getMe),
    updateMe: mutationFor(build, authRoutes.updateMe),
  }),
});

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignOutMutation,
  useGetMeQuery,
  useUpdateMeMutation,
} = authApi;
