import type { ComponentType } from 'react';

interface PdfFrameProps {
  uri?: string;
  title: string;
}

/** Phones hand a PDF to their own reader. */
export const PdfFrame: ComponentType<PdfFrameProps> | null = null;
