import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';

interface PrintedLicense {
  stateName: string;
  holder: string;
  profession: string;
  number: string;
  expiry: string;
}

/** A one-page specimen, so that the verifier has a document to compare with what was typed. */
export async function drawLicense({
  stateName,
  holder,
  profession,
  number,
  expiry,
}: PrintedLicense): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.TimesRoman);
  const page = document.addPage([600, 400]);
  const ink = rgb(0.1, 0.13, 0.2);
  page.drawRectangle({
    x: 20,
    y: 20,
    width: 560,
    height: 360,
    borderColor: ink,
    borderWidth: 2,
    color: rgb(0.99, 0.98, 0.94),
  });

  const lines: [text: string, size: number, y: number][] = [
    [`${stateName} professional license`, 20, 325],
    [holder, 32, 245],
    [profession, 18, 210],
    [`Number ${number}`, 16, 145],
    [`Expires ${expiry}`, 16, 120],
    ['Fictional specimen. Not a real license.', 11, 45],
  ];
  for (const [text, size, y] of lines)
    page.drawText(text, {
      font,
      size,
      y,
      x: 300 - font.widthOfTextAtSize(text, size) / 2,
      color: ink,
    });
  return document.save();
}
