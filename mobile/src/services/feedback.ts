import { isAxiosError } from 'axios';
import { toast } from 'sonner-native';
import { i18n } from '@/locales';
import { toApiError, type ApiError } from './api/errors';

// A toast's text is its id, so ten failed requests show one toast.
export function showSuccess(message: string): void {
  toast.success(message, { id: message });
}

export function showError(message: string): void {
  toast.error(message, { id: message });
}

export function offerRetry(message: string, retry: () => void): void {
  const id = toast.error(message, {
    id: message,
    duration: 10_000,
    action: {
      label: i18n.t('common.retry'),
      onClick: () => {
        toast.dismiss(id);
        retry();
      },
    },
  });
}

/**
 * Runs something the user asked for and shows its failure: "You're offline", a retry toast that
 * runs it again, or the refusal's message. `onRefusal` returns true for a refusal that it shows itself.
 * Resolves to whether the work succeeded.
 */
export async function attempt(
  work: () => Promise<unknown>,
  onRefusal?: (refusal: ApiError) => boolean,
): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (thrown) {
    if (thrown instanceof Error && !isAxiosError(thrown)) console.error(thrown);
    const error = toApiError(thrown);
    if (error.status >= 500)
      offerRetry(error.message, () => void attempt(work, onRefusal));
    else if (error.code === 'offline' || !onRefusal?.(error))
      showError(error.message);
    return false;
  }
}
