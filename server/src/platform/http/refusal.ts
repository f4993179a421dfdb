import type {
  Language,
  Problem,
  RefusalBody,
  RefusalCode,
  TextValues,
} from '@mendshift/contract/core';
import { translator } from '#locales';

/** Values for a message. Those that hold words, such as dates, come as a function of the reader's language. */
type Values = TextValues | ((language: Language) => TextValues);

/** A "no" with a reason. Thrown inside a transaction, it also undoes it. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: RefusalCode,
    private readonly extra: {
      values?: Values;
      problems?: Record<string, Problem>;
      details?: unknown;
    } = {},
  ) {
    super(code);
  }

  toBody(language: Language): RefusalBody {
    const t = translator(language);
    const { values, problems, details } = this.extra;
    const fields =
      problems &&
      Object.entries(problems).map(
        ([field, problem]) =>
          [
            field,
            t(`problems.${problem.code}`, { replace: problem.values }),
          ] as const,
      );
    return {
      code: this.code,
      message: t(`refusals.${this.code}`, {
        replace: typeof values === 'function' ? values(language) : values,
      }),
      fields: fields && Object.fromEntries(fields),
      details,
    };
  }
}

/** Input that can't be used, by field path. */
export function invalid(problems: Record<string, Problem>): Refusal {
  return new Refusal(400, 'invalid', { problems });
}

export function forbidden(code: RefusalCode, values?: Values): Refusal {
  return new Refusal(403, code, { values });
}

/** Also the answer for another person's record. */
export function notFound(): Refusal {
  return new Refusal(404, 'not_found');
}

export function conflict(
  code: RefusalCode,
  values?: Values,
  details?: unknown,
): Refusal {
  return new Refusal(409, code, { values, details });
}
