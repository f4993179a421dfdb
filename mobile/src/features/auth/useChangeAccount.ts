import type { authRoutes } from '@mendshift/contract/auth';
import type { RouteInput } from '@mendshift/contract/core';
import { useAppDispatch } from '@/redux/hooks';
import { undoOnFailure } from '@/services/api';
import { attempt } from '@/services/feedback';
import { authApi, useUpdateMeMutation } from './api';

type AccountChange = RouteInput<typeof authRoutes.updateMe>['body'];

/** Changes the language, the zone or a channel's switch. */
export function useChangeAccount(): (change: AccountChange) => void {
  const dispatch = useAppDispatch();
  const [updateMe] = useUpdateMeMutation();

  return (body) => {
    const showAtOnce = authApi.util.updateQueryData(
      'getMe',
      undefined,
      (user) => ({ ...user, ...body }),
    );
    void attempt(() => undoOnFailure(dispatch(showAtOnce), updateMe({ body })));
  };
}
