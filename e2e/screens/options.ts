import { parseArgs } from 'node:util';
import { languages, screenPaths } from '@mendshift/contract/core';
import { z } from 'zod';
import { viewers } from './tours';

function anyOf<const Value extends string>(values: readonly Value[]) {
  return z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(z.enum(values)))
    .default([...values]);
}

const options = z.strictObject({
  role: anyOf(viewers),
  screen: anyOf(Object.keys(screenPaths)),
  state: anyOf(['full', 'empty', 'loading', 'error']),
  width: anyOf(['320', '390', '1280']),
  scheme: anyOf(['light', 'dark']),
  language: anyOf(languages),
});
export type Options = z.output<typeof options>;

/** Each option narrows the run, as in `--screen Find,Schedule --width 320`. */
export function readOptions(): Options {
  const names = Object.keys(options.shape).map(
    (name) => [name, { type: 'string' }] as const,
  );
  const { data, error } = options.safeParse({
    ...parseArgs({ options: Object.fromEntries(names), strict: false }).values,
  });
  if (data) return data;
  console.error(z.prettifyError(error));
  process.exit(1);
}
