import { profileRoutes } from '@mendshift/contract/clinicians';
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
import type { Story } from './timeline';

/** New clinicians, one with another's license number, a new facility and a renewal. */
export async function* verificationQueue(
  cast: Cast,
  calendar: DemoCalendar,
): Story {
  const { world } = cast.sofia;
  const expiry = calendar.day(610);
  yield { hours: -50 };
  await addClinician(world, 'noah', newcomers.noah, { expiry }, false);
  yield { hours: -31 };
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
  yield { hours: -20 };
  await cast.sofia.call(profileRoutes.addLicense, {
    body: await uploadLicense(cast.sofia, clinicians.sofia, {
      expiry: calendar.day(1230),
    }),
  });
  yield { hours: -6 };
  await addClinician(world, 'imani', newcomers.imani, { expiry }, false);
  yield { hours: -1 };
  await addClinician(
    world,
    'theo',
    newcomers.theo,
    { expiry, number: licenseNumberOf(clinicians.owen) },
    false,
  );
}
