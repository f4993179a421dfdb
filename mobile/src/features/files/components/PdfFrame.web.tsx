import type { ReactNode } from 'react';

function BrowserViewer({
  uri = '',
  title,
}: {
  uri?: string;
  title: string;
}): ReactNode {
  return (
    <iframe
      title={title}
      src={`${uri}#navpanes=0&view=FitH`}
      style={{ flex: 1, border: 0 }}
    />
  );
}

/** Most browsers on phones have no viewer, and download a PDF instead. */
export const PdfFrame = navigator.pdfViewerEnabled ? BrowserViewer : null;
