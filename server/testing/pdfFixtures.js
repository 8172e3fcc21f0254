import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import PDFDocument from 'pdfkit';

/** Writes a PDF with one page per item of `pageTexts`, and resolves to `filePath`. */
export async function writePdf(filePath, pageTexts, documentOptions) {
  const pdf = new PDFDocument({ autoFirstPage: false, ...documentOptions });
  for (const text of pageTexts) pdf.addPage().text(text);
  pdf.end();
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, pdf);
  return filePath;
}
