import { useState } from 'react';
import { attempt, showSuccess } from '@/services/feedback';

interface Steps {
  /** The name of the step that is being saved. */
  pending: string | undefined;
  /** Sends a mutation and says how it went. Resolves to whether it succeeded. */
  take: (
    name: string,
    send: () => { unwrap: () => Promise<unknown> },
    success: string,
  ) => Promise<boolean>;
}

export function useSteps(): Steps {
  const [pending, setPending] = useState<string>();
  return {
    pending,
    take: (name, send, success) =>
      attempt(async () => {
        setPending(name);
        await send()
          .unwrap()
          .finally(() => setPending(undefined));
        showSuccess(success);
      }),
  };
}
