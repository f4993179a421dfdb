import { z } from 'zod';
import {
  defineRoute,
  facilityTypes,
  id,
  line,
  verificationStatuses,
} from '../core';
import { phone } from '../phone';
import { address, savedAddress, usTimeZones } from '../places';

/** What anyone may see of a facility. */
export const facilityCard = z.object({
  id,
  name: z.string(),
  type: z.enum(facilityTypes),
  city: z.string(),
  state: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  /** Null until its first review. */
  ratingAvg: z.number().nullable(),
  ratingCount: z.number(),
});

/** What its owner and verifiers see. */
export const facility = facilityCard.extend({
  ownerId: id,
  phone: z.string(),
  address: savedAddress,
  verification: z.enum(verificationStatuses),
  rejectReason: z.string().nullable(),
  /** Bookings or open postings lie ahead, so the address and zone can't change. */
  isLocationLocked: z.boolean(),
});
export type Facility = z.infer<typeof facility>;

const facilityBody = z.object({
  name: line(100),
  type: z.enum(facilityTypes),
  phone,
  address,
  /** Corrects the zone that the ZIP code suggests. */
  timeZone: z.enum(usTimeZones).optional(),
});
export type FacilityInput = z.input<typeof facilityBody>;

export const facilityRoutes = {
  getFacility: defineRoute({
    method: 'GET',
    path: '/me/facility',
    summary: "The caller's facility",
    access: ['facility'],
    reply: facility,
    reads: ['account', 'shifts', 'reviews'],
  }),
  saveFacility: defineRoute({
    method: 'PUT',
    path: '/me/facility',
    summary:
      'Set up or edit the facility. A new name or address is verified again',
    access: ['facility'],
    body: facilityBody,
    reply: facility,
    changes: ['account', 'shifts'],
  }),
};
