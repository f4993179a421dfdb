import { z } from 'zod';
import type { SharedTexts } from '../locales';

export type RefusalCode = keyof SharedTexts['refusals'];
export type ProblemCode = keyof SharedTexts['problems'];
export type TextValues = Record<string, string | number>;

/** What is wrong with one field. Its words are at `problems.<code>` in the locales. */
export interface Problem {
  code: ProblemCode;
  values?: TextValues;
}

export interface RefusalBody {
  code: RefusalCode;
  message: string;
  /** Messages by field path, such as `licenses.0.state`. */
  fields?: Record<string, string>;
  /** What the screen needs to offer a way out. The route's contract gives its shape. */
  details?: unknown;
}

export const refusalCode = z.string() as z.ZodType<RefusalCode, RefusalCode>;

export const refusalBody: z.ZodType<RefusalBody> = z.object({
  code: refusalCode,
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  details: z.unknown().optional(),
});

const marker = 'problem:';

/** The error of a zod check, as a code that each side puts into words. */
export function problem(code: ProblemCode): string {
  return marker + code;
}

/** The first problem of each field, by field path. */
export function problemsOf(error: z.ZodError): Record<string, Problem> {
  const problems: Record<string, Problem> = {};
  for (const issue of error.issues)
    problems[issue.path.join('.')] ??= toProblem(issue);
  return problems;
}

function toProblem(issue: z.core.$ZodIssue): Problem {
  if (issue.message.startsWith(marker))
    return { code: issue.message.slice(marker.length) as ProblemCode };
  switch (issue.code) {
    case 'too_small': {
      const values = { min: Number(issue.minimum) };
      if (issue.origin === 'array') return { code: 'choose_some' };
      if (issue.origin !== 'string') return { code: 'too_small', values };
      return values.min === 1
        ? { code: 'required' }
        : { code: 'too_short', values };
    }
    case 'too_big': {
      const values = { max: Number(issue.maximum) };
      if (issue.origin === 'array') return { code: 'over_limit', values };
      return {
        code: issue.origin === 'string' ? 'too_long' : 'too_big',
        values,
      };
    }
    case 'invalid_value':
      return { code: 'choose' };
    case 'invalid_type':
    case 'invalid_union':
      return { code: 'required' };
    default:
      return { code: 'invalid' };
  }
}
