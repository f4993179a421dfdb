import { languages } from '@mendshift/contract/core';
import { preferencesBody } from '@mendshift/contract/preferences';
import { z } from 'zod';

const { windows, timeOff, ...others } = preferencesBody.shape;

/** The request's own rules, with the windows laid out by day as the editor shows them. */
export const preferencesForm = z.object({
  ...others,
  week: z.array(z.array(windows.element.omit({ days: true }))),
  timeOff: timeOff.unwrap(),
  language: z.enum(languages),
});
