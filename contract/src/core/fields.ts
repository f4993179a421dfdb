import { z } from 'zod';
import { problem } from './problems';

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });

/** The body of an action that takes nothing: `{}`, or none at all. */
export const noBody = z.object({}).nullish();

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const storable = z
  .string()
  .refine(
    (value) => !value.includes('\0') && !/\p{Surrogate}/u.test(value),
    problem('unreadable'),
  );

/** One line of text. Runs of white space, line breaks included, become one space. */
export function line(max: number, min = 1): z.ZodString {
  return storable
    .overwrite((value) => value.replace(/\s+/g, ' ').trim().normalize())
    .min(min)
    .max(max);
}

/** Text that keeps its line breaks. */
export function paragraph(max: number, min = 0): z.ZodString {
  return storable
    .overwrite((value) => value.replace(/\r\n?/g, '\n').trim())
    .min(min)
    .max(max);
}

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .pipe(z.email(problem('email')));

/** A whole number, or one as typed in a field or an address. */
export function wholeNumber(
  min: number,
  max: number,
): z.ZodType<number, number | string> {
  return z
    .union([
      z.number(),
      z
        .string()
        .trim()
        .min(1)
        .regex(/^-?\d+$/, problem('whole_number')),
    ])
    .transform(Number)
    .pipe(z.number().min(min).max(max).int(problem('whole_number')));
}

const typedAmount = /^\$?\s*(\d{1,3}(,\d{3})+|\d+)(\.\d{0,2})?$/;

/** Dollars, as a number or as typed: `$1,068.50`. `68,50` could mean two things, so it is refused. */
export function dollars(
  min: number,
  max: number,
): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string()])
    .transform(String)
    .pipe(z.string().trim().min(1).regex(typedAmount, problem('dollars')))
    .transform((typed) => Number(typed.replace(/[$,\s]/g, '')))
    .pipe(z.number().min(min).max(max));
}

/** A choice of one or more, without repeats, in the order of `options`. */
export function someOf<const T extends string | number>(
  options: readonly T[],
): z.ZodType<T[], T[]> {
  return z
    .array(z.literal(options))
    .min(1)
    .max(100)
    .overwrite((chosen) => options.filter((option) => chosen.includes(option)));
}

/** 0 is Sunday. */
export const weekdays = someOf<number>([0, 1, 2, 3, 4, 5, 6]);

/** `YYYY-MM-DD`, with no zone. */
export const localDate = z.iso
  .date({ error: ({ input }) => problem(input === '' ? 'no_date' : 'date') })
  .refine((date) => date >= '2000' && date < '2100', problem('date'));

/** `HH:mm` on a wall clock. */
export const localTime = z
  .string()
  .trim()
  .overwrite((time) => time.padStart(5, '0'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, problem('time'));

/** An IANA zone name. */
export const timeZone = z
  .string()
  .max(64)
  .regex(/^[A-Z][\w+\-/]*$/, problem('time_zone'))
  .refine(isKnownZone, problem('time_zone'));

function isKnownZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone: name }));
  } catch {
    return false;
  }
}

/** An instant in a reply, in ISO 8601 and UTC. */
export const instant = z.string().meta({ format: 'date-time' });

/** An instant with the wall clock to show for it. Only the server converts zones. */
export const localMoment = z.object({
  at: instant,
  date: z.string(),
  time: z.string(),
  timeZone: z.string(),
  zoneLabel: z.string(),
});
export type LocalMoment = z.infer<typeof localMoment>;
