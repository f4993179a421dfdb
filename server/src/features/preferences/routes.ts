import {
  preferencesRoutes,
  type Preferences,
} from '@mendshift/contract/preferences';
import { serve } from '#platform/http/serve';
import type { Caller, Services } from '#platform/services';
import { localMoment } from '#platform/zones';
import { savePreferences } from './save-preferences';
import { loadSeeker, preferencesOf } from './seeker';

async function getPreferences(
  caller: Caller,
  { db, clock }: Services,
): Promise<Preferences> {
  return preferencesOf(
    await loadSeeker(db, caller.id),
    localMoment(clock.now(), caller.timeZone).date,
  );
}

export const routes = [
  serve(preferencesRoutes.getPreferences, ({ caller }, services) =>
    getPreferences(caller, services),
  ),
  serve(
    preferencesRoutes.savePreferences,
    async ({ caller, body }, services) => {
      await savePreferences(services.db, caller.id, body);
      return getPreferences(caller, services);
    },
  ),
];
