import { createSampleRecords } from './createSampleRecords';
import { CrashingAdBanner, FailingAdBanner } from './fakeAdBanners';
import { FakeBilling } from './FakeBilling';
import { FakeNetwork } from './FakeNetwork';
import { failingPdfExporter } from './fakePdfExporters';
import { MemoryStorage } from './MemoryStorage';
import { ProPromotionBanner } from '../src/components/pro/ProPromotionBanner';
import { createVerifiedEntitlement } from '../src/domain/entitlement';
import type { PdfExporter } from '../src/services/PdfExporter';
import type { Services } from '../src/services/Services';
import { STORAGE_KEYS } from '../src/storage/storageKeys';

interface FakeServices extends Services {
  storage: MemoryStorage;
  billing: FakeBilling;
  network: FakeNetwork;
}

function grantPro({ billing, storage }: FakeServices): void {
  billing.isOwned = true;
  storage.values.set(STORAGE_KEYS.entitlement, JSON.stringify(createVerifiedEntitlement(true)));
}

function grantProWithHistory(
  services: FakeServices,
  history: unknown[] = createSampleRecords(),
): void {
  grantPro(services);
  services.storage.values.set(STORAGE_KEYS.history, JSON.stringify(history));
}

const SCENARIOS: Record<string, (services: FakeServices) => void> = {
  free: () => {},
  pro: grantPro,
  'pro-with-history': grantProWithHistory,
  refunded: (services) => {
    grantProWithHistory(services);
    services.billing.isOwned = false;
  },
  offline: ({ billing, network }) => {
    billing.isOwned = true;
    network.setIsOnline(false);
  },
  'store-unavailable': ({ billing }) => {
    billing.isAvailable = false;
  },
  'store-slow': ({ billing }) => {
    billing.delayMs = 20_000;
  },
  'payment-pending': ({ billing }) => {
    billing.buyErrorCode = 'pending';
  },
  'ad-failure': (services) => {
    services.AdBanner = FailingAdBanner;
  },
  'storage-failure': (services) => {
    grantProWithHistory(services);
    services.storage.unwritableKeys = Object.values(STORAGE_KEYS);
  },
  'history-unreadable': (services) => {
    grantProWithHistory(services);
    services.storage.unreadableKeys = [STORAGE_KEYS.history];
  },
  'history-invalid': (services) => {
    grantProWithHistory(services, [{ id: 'invalid-record' }, ...createSampleRecords()]);
  },
  'pdf-failure': (services) => {
    grantPro(services);
    services.pdfExporter = failingPdfExporter;
  },
  'render-error': (services) => {
    services.AdBanner = CrashingAdBanner;
  },
};

export function createFakeServices(scenario: string, pdfExporter: PdfExporter): FakeServices {
  const applyScenario = SCENARIOS[scenario];
  if (!applyScenario) {
    throw new Error(
      `Unknown scenario=${scenario}; expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  const network = new FakeNetwork();
  const services = {
    storage: new MemoryStorage(),
    billing: new FakeBilling(network),
    network,
    pdfExporter,
    AdBanner: ProPromotionBanner,
  };
  applyScenario(services);
  return services;
}
