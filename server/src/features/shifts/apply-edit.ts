import { problemsOf } from '@mendshift/contract/core';
import {
  postingBody,
  type Posting,
  type PostingEdit,
  type Shift,
} from '@mendshift/contract/shifts';
import { invalid } from '#platform/http/refusal';

/** The whole posting that an edit leaves, held to the same rules as a new one. */
export function applyEdit(
  current: Shift & { arrivalNotes: string },
  edit: PostingEdit,
): Posting {
  const { data, error } = postingBody.safeParse({ ...current, ...edit });
  if (error) throw invalid(problemsOf(error));
  return data;
}
