import { createContext, use, useCallback } from 'react';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The action can't be undone. */
  danger?: boolean;
}

interface Prompt extends Confirmation {
  /** The label of the text field. */
  label: string;
  placeholder?: string;
  optional?: boolean;
  maxLength?: number;
  /** Runs while the dialog shows progress. Resolve to false to keep it open, with its text. */
  onSubmit?: (text: string) => Promise<boolean>;
}

export type Question = Confirmation & Partial<Prompt>;

/** Resolves to the typed text, or to null if the person backs out. */
type Ask<Asked> = (question: Asked) => Promise<string | null>;

export const AskContext = createContext<Ask<Question>>(() =>
  Promise.reject(new Error('KitProvider is missing')),
);

export function useConfirm(): (question: Confirmation) => Promise<boolean> {
  const ask = use(AskContext);
  return useCallback(async (question) => (await ask(question)) !== null, [ask]);
}

/** Asks for a reason or a note. */
export function usePrompt(): Ask<Prompt> {
  return use(AskContext);
}
