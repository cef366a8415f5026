export interface PdfDocument {
  html: string;
  /** A safe file name that ends in `.pdf`. */
  fileName: string;
}

export interface PdfExporter {
  /** Prints the document on US Letter and opens the share sheet. Rejects if either step fails. */
  sharePdf(document: PdfDocument): Promise<void>;
}
