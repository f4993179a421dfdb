import { bookingEvents } from './applications/bookings';
import { changeEvents } from './applications/changes';
import { facilityEvents } from './applications/facility';
import { hiringEvents } from './applications/hiring';

export const applicationEvents = {
  ...hiringEvents,
  ...bookingEvents,
  ...changeEvents,
  ...facilityEvents,
};
