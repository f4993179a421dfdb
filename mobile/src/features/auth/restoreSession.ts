import type { AppStore } from '@/redux/store';
import { sessionToken } from '@/services/sessionToken';
import { authApi } from './api';
import { signedOut, userLoaded } from './sessionSlice';

/** Token and user are kept in two places, and either can outlast the other: an iPhone's keychain survives reinstalling. */
export async function restoreSession(store: AppStore): Promise<void> {
  await sessionToken.load();
  const hasToken = sessionToken.current() !== null;
  const hasUser = store.getState().session.user !== null;

  if (hasUser && !hasToken) store.dispatch(signedOut());
  if (hasToken && !hasUser) {
    const { data } = await store.dispatch(
      authApi.endpoints.getMe.initiate(undefined, { subscribe: false }),
    );
    if (data) store.dispatch(userLoaded(data));
  }
}
