import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PdfDocument, PdfExporter } from './PdfExporter';
import { REPORT_PAGE } from '../domain/report/reportPage';

async function printPdf(html: string): Promise<File> {
  const { width, height, margin } = REPORT_PAGE;
  const { uri } = await printToFileAsync({
    html,
    width,
    height,
    // iOS only. Android takes its margins from the document's `@page` rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android only. Keeps the layout independent of the system font scale.
    textZoom: 100,
  });
  return new File(uri);
}

/**
 * Moves `<uuid>.pdf` to `<uuid>/<fileName>` and updates `file.uri`. With a directory per export, a
 * repeated `fileName` never overwrites a PDF that another app has yet to read.
 */
async function renamePdf(file: File, fileName: string): Promise<void> {
  const directory = new Directory(file.parentDirectory, Paths.parse(file).name);
  directory.create();
  await file.move(directory);
  file.rename(fileName);
}

export const expoPdfExporter: PdfExporter = {
  async sharePdf({ html, fileName }: PdfDocument): Promise<void> {
    const file = await printPdf(html);
    await renamePdf(file, fileName);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
