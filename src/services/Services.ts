import type { AdBanner } from './AdBanner';
import type { Billing } from './Billing';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Network } from './Network';
import type { PdfExporter } from './PdfExporter';

/** Everything that an entry point passes to `<App>`. */
export interface Services {
  storage: KeyValueStorage;
  billing: Billing;
  network: Network;
  pdfExporter: PdfExporter;
  AdBanner: AdBanner;
}
