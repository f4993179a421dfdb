import { z } from 'zod';
import { disciplines, id, instant, shiftTypes, specialties } from '../core';
import { facilityCard } from '../facilities';

const shiftStatuses = ['open', 'filled', 'cancelled', 'completed'] as const;

/** What, when and for how much. Dates and times are on the facility's wall clock. */
const terms = z.object({
  id,
  type: z.enum(shiftTypes),
  disciplines: z.array(z.enum(disciplines)),
  specialty: z.enum(specialties),
  /** When the first working day starts. */
  start: instant,
  /** When the last working day ends. */
  end: instant,
  /** The first working day. */
  date: z.string(),
  /** The last working day, which is `date` unless this is a contract. */
  endDate: z.string(),
  /** 0 is Sunday. For a full-time role, its usual week. */
  weekdays: z.array(z.number()),
  startTime: z.string(),
  endTime: z.string(),
  timeZone: z.string(),
  zoneLabel: z.string(),
  dayCount: z.number(),
  hourlyRate: z.number().nullable(),
  salaryMin: z.number().nullable(),
  salaryMax: z.number().nullable(),
  /** Over all working days, less unpaid breaks. Null for a full-time role. */
  estimatedTotal: z.number().nullable(),
});

/** Enough to name a posting in a message or above a chat. */
export const shiftBrief = terms.extend({ facilityName: z.string() });
export type ShiftBrief = z.infer<typeof shiftBrief>;

/** A posting as anyone may see it, so without its arrival notes. */
export const shift = terms.extend({
  facilityId: id,
  facility: facilityCard,
  /** Unpaid, on each working day. */
  breakMinutes: z.number(),
  /** Over all working days. */
  paidMinutes: z.number(),
  headcount: z.number(),
  filled: z.number(),
  urgent: z.boolean(),
  description: z.string(),
  requirements: z.array(z.string()),
  status: z.enum(shiftStatuses),
  /** Goes up when time or pay changes. */
  revision: z.number(),
  updatedAt: instant,
});
export type Shift = z.infer<typeof shift>;

export function briefOf(full: Shift): ShiftBrief {
  return shiftBrief.parse({ ...full, facilityName: full.facility.name });
}
