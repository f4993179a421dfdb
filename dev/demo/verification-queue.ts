import { profileRoutes } from '@mendshift/contract/clinicians';
import type { World } from '../../server/test/world';
import type { DemoCalendar } from './calendar';
import type { Cast } from './cast';
import {
  addClinician,
  clinicians,
  licenseNumberOf,
  newcomers,
  uploadLicense,
} from './clinicians';
import { addFacility } from './facilities';

/** New clinicians, one with another's license number, a new facility and a renewal. */
export async function addVerificationQueue(
  world: World,
  cast: Cast,
  calendar: DemoCalendar,
): Promise<void> {
  const expiry = calendar.day(610);
  calendar.setClock({ hours: -50 });
  await addClinician(world, 'noah', newcomers.noah, { expiry }, false);
  calendar.setClock({ hours: -31 });
  await addFacility(
    world,
    'willow',
    {
      name: 'Willow Ford Pediatric Therapy',
      type: 'outpatient_clinic',
      zip: '60640',
    },
    false,
  );
  calendar.setClock({ hours: -20 });
  await cast.sofia.call(profileRoutes.addLicense, {
    body: await uploadLicense(cast.sofia, clinicians.sofia, {
      expiry: calendar.day(1230),
    }),
  });
  calendar.setClock({ hours: -6 });
  await addClinician(world, 'imani', newcomers.imani, { expiry }, false);
  calendar.setClock({ hours: -1 });
  await addClinician(
    world,
    'theo',
    newcomers.theo,
    { expiry, number: licenseNumberOf(clinicians.owen) },
    false,
  );
}
