import { z } from 'zod';
import { line, problem } from '../core';
import { findState, usStates } from './states';

/** A state's code or name as typed. It comes out as the code. */
export const usState = line(40)
  .transform((typed): string => findState(typed) ?? typed)
  .pipe(z.enum(usStates, problem('state')));

/** A ZIP or ZIP+4 as typed. It comes out as five digits. */
export const zip = z
  .string()
  .trim()
  .min(1)
  .regex(/^\d{5}(\s*[-–]?\s*\d{4})?$/, problem('zip'))
  .overwrite((typed) => typed.slice(0, 5));

export const address = z.object({
  street: line(120),
  city: line(60),
  state: usState,
  zip,
});
export type AddressInput = z.input<typeof address>;

/** An address in a reply. */
export const savedAddress = z.object({
  street: z.string(),
  city: z.string(),
  state: z.string(),
  zip: z.string(),
});
export type Address = z.infer<typeof savedAddress>;

/** 251 E Huron St, Chicago, IL 60611 */
export function addressLine(parts: Address): string {
  return `${parts.street}, ${parts.city}, ${parts.state} ${parts.zip}`;
}

export const point = z.object({ lat: z.number(), lng: z.number() });
export type Point = z.infer<typeof point>;

/** The center of a city or a ZIP code. */
export const place = point.extend({ city: z.string(), state: z.string() });
export type Place = z.infer<typeof place>;

/** The zones that a facility can choose from, east to west. Every US clock agrees with one of them. */
export const usTimeZones = [
  'America/Puerto_Rico',
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'America/Adak',
  'Pacific/Honolulu',
  'Pacific/Guam',
] as const;
export type UsTimeZone = (typeof usTimeZones)[number];

export const zipArea = place.extend({
  zip: z.string(),
  timeZone: z.enum(usTimeZones),
});
export type ZipArea = z.infer<typeof zipArea>;
