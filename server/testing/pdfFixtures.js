import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import PDFDocument from 'pdfkit';

/**
 * Writes a PDF with one page per item of `pageTexts`, and resolves to `filePath`. `paddingByteCount` adds to its
 * size; the other options are PDFDocument's.
 */
export async function writePdf(filePath, pageTexts, { paddingByteCount, ...documentOptions } = {}) {
  const pdf = new PDFDocument({ autoFirstPage: false, compress: false, ...documentOptions });
  for (const text of pageTexts) pdf.addPage().text(text);
  if (paddingByteCount) pdf.file(Buffer.alloc(paddingByteCount), { name: 'padding' });
  pdf.end();
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, pdf);
  return filePath;
}
