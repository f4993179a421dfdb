import { lazy, Suspense, type ReactNode } from 'react';
import { Dialog } from './Dialog';
import type { OverlayContentProps } from './OverlayContent';

function OpenDialog(content: OverlayContentProps): ReactNode {
  return <Dialog visible {...content} />;
}

// The sheet's gesture and animation libraries are a fifth of the app, so a browser fetches them on first use.
// If it is offline then, a dialog shows the same content.
const FetchedSheet = lazy(() =>
  import('./RisingSheet').then(
    ({ RisingSheet }) => ({ default: RisingSheet }),
    () => ({ default: OpenDialog }),
  ),
);

export function PhoneSheet(content: OverlayContentProps): ReactNode {
  return (
    <Suspense>
      <FetchedSheet {...content} />
    </Suspense>
  );
}
