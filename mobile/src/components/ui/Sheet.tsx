import type { ReactNode } from 'react';
import { useIsWide } from '@/theme';
import { Dialog, type DialogProps } from './Dialog';
import { PhoneSheet } from './PhoneSheet';

/** Rises from the bottom of a phone, as tall as its content. In a wide window it is a dialog. */
export function Sheet({ visible, ...content }: DialogProps): ReactNode {
  if (useIsWide()) return <Dialog visible={visible} {...content} />;
  return visible && <PhoneSheet {...content} />;
}
