import { isAxiosError } from 'axios';
import { i18n } from '@/locales';
import { toApiError, type ApiError } from './api/errors';
import { showNotice } from './notices';

export function showSuccess(title: string): void {
  showNotice({ icon: 'check', tone: 'success', title });
}

export function showError(title: string): void {
  showNotice({ icon: 'alert-circle', tone: 'danger', title });
}

export function offerRetry(title: string, retry: () => void): void {
  const action = { label: i18n.t('common.retry'), onPress: retry };
  showNotice({ icon: 'alert-circle', tone: 'danger', title, action });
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
