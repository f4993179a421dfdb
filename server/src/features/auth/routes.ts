import { authRoutes } from '@mendshift/contract/auth';
import { transact } from '#platform/db/transact';
import { serve } from '#platform/http/serve';
import { requestCode } from './request-code';
import { endSessions } from './sessions';
import { loadUser, updateUser } from './users';
import { verifyCode } from './verify-code';

export const routes = [
  serve(authRoutes.requestCode, requestCode),
  serve(authRoutes.verifyCode, verifyCode),
  serve(authRoutes.signOut, ({ caller }, services) =>
    transact(services, (tx) => endSessions(tx, caller.id, caller.sessionId)),
  ),
  serve(authRoutes.getMe, ({ caller }, { db }) => loadUser(db, caller.id)),
  serve(authRoutes.updateMe, updateUser),
];
