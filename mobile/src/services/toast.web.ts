// sonner-native's docs advise the original for browsers. It also needs no animation library.
import type { ReactElement } from 'react';
import { toast as sonner, type ExternalToast } from 'sonner';

export const toast = {
  custom: (element: ReactElement, options: ExternalToast): string | number =>
    sonner.custom(() => element, options),
  dismiss: sonner.dismiss,
};
