import { profileRoutes } from '@mendshift/contract/clinicians';
import { serve } from '#platform/http/serve';
import { loadProfile } from './load-profile';

export const routes = [
  serve(profileRoutes.getProfile, ({ caller }, { db, clock }) =>
    loadProfile(db, caller.id, clock.now()),
  ),
];
