import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { line, problem } from '../core';

/** A number as typed, read as American unless it starts with a country code. It comes out as E.164. */
export const phone = line(40).transform((typed, context): string => {
  const parsed = parsePhoneNumberFromString(typed, 'US');
  if (parsed?.isValid() && !parsed.ext) return parsed.number;
  context.addIssue(problem(parsed?.ext ? 'phone_extension' : 'phone'));
  return z.NEVER;
});
