import type {
  DayFacts,
  PostingFacts,
} from '#features/notifications/catalogue/reminders/facts';
import type { DataColumns } from '../reminder';

/** From `shifts s` and `facilities f`. */
export const postingFacts: DataColumns<PostingFacts> = {
  shiftId: 's.id',
  disciplines: 's.disciplines',
  specialty: 's.specialty',
  facilityName: 'f.name',
  timeZone: 's.time_zone',
  start: 's.starts_at',
};

/** From those and `bookings b`. */
export const dayFacts: DataColumns<DayFacts> = {
  ...postingFacts,
  bookingId: 'b.id',
  start: 'b.starts_at',
  end: 'b.ends_at',
};
