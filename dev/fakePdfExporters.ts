import type { PdfExporter } from '../src/services/PdfExporter';

/** A browser has no share sheet, so the report opens in a tab with the print dialog. */
export const browserPdfExporter: PdfExporter = {
  async sharePdf({ html, fileName }) {
    const reportWindow = window.open();
    if (!reportWindow) throw new Error('window.open returned null: pop-ups are blocked');
    reportWindow.document.write(html);
    reportWindow.document.close();
    // The print dialog names the file after the document title.
    reportWindow.document.title = fileName.replace(/\.pdf$/, '');
    reportWindow.print();
  },
};

export const failingPdfExporter: PdfExporter = {
  async sharePdf({ fileName }) {
    throw new Error(`Simulated export failure: fileName=${fileName}`);
  },
};
