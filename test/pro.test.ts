import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  expectTexts,
  getControl,
  queryControl,
  renderApp,
  restartApp,
  tapControls,
  TRANSITION_MS,
} from './renderApp';

const UNAVAILABLE = 'Store unavailable, try again later';

async function openPro(scenario) {
  const services = await renderApp({ scenario });
  await tapControls('Save');
  return services;
}

const expectUnlocked = () => expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen();
const expectProInSettings = () =>
  expect(screen.getByText('Unlocked on this phone')).toBeOnTheScreen();

describe('price', () => {
  test('comes from the store', async () => {
    await openPro('free');
    expect(getControl('Buy Pro · $2.99')).toBeOnTheScreen();
  });

  test('is unavailable after the timeout', async () => {
    await openPro('store-slow');
    await advanceTime(15_000);
    expect(screen.getByText(/^Price unavailable/)).toBeOnTheScreen();
  });

  test('loads when the connection returns', async () => {
    const { network } = await openPro('offline');
    await act(async () => network.setIsOnline(true));
    expect(getControl('Buy Pro · $2.99')).toBeOnTheScreen();
  });
});

describe('Buy', () => {
  test('unlocks Pro across a restart', async () => {
    const services = await openPro('free');
    await tapControls('Buy Pro');
    await restartApp(services);
    await tapControls('Settings');
    expectProInSettings();
  });

  test('shows no error after a cancel', async () => {
    const { billing } = await openPro('free');
    billing.buyErrorCode = 'cancelled';
    await tapControls('Buy Pro');
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
    expect(getControl('Buy Pro')).toBeEnabled();
  });

  test('unlocks once a pending payment clears', async () => {
    const { billing } = await openPro('payment-pending');
    await tapControls('Buy Pro');
    expect(screen.getByText(/^Payment pending/)).toBeOnTheScreen();
    await act(async () => billing.completePurchase());
    expectUnlocked();
  });

  test('unlocks if the purchase completes after the timeout', async () => {
    await openPro('store-slow');
    await tapControls('Buy Pro');
    await advanceTime(20_000);
    expectUnlocked();
  });

  test('withdraws the timeout error if the user then cancels', async () => {
    const { billing } = await openPro('store-slow');
    billing.buyErrorCode = 'cancelled';
    await tapControls('Buy Pro');
    await advanceTime(20_000);
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
  });

  test('keeps Pro after a failed entitlement write', async () => {
    const { storage } = await openPro('free');
    storage.unwritableKeys = ['entitlement.v1'];
    await tapControls('Buy Pro');
    expectTexts('toast', /Couldn’t save your Pro status/);
    expectUnlocked();
  });
});

describe.each(['Buy Pro', 'Restore purchase'])('%s', (name) => {
  test('reports an unavailable store', async () => {
    await openPro('store-unavailable');
    await tapControls(name);
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  test('still shows a spinner just before 15 s', async () => {
    await openPro('store-slow');
    await tapControls(name);
    await advanceTime(14_999 - TRANSITION_MS);
    expect(screen.getByRole('button', { busy: true })).toBeOnTheScreen();
  });

  test('times out at 15 s', async () => {
    await openPro('store-slow');
    await tapControls(name);
    await advanceTime(15_000 - TRANSITION_MS);
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
    expect(getControl(name)).toBeEnabled();
  });
});

describe('Restore', () => {
  test('says if there is nothing to restore', async () => {
    await openPro('free');
    await tapControls('Restore purchase');
    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
  });

  test('takes Pro away after a refund, across a restart', async () => {
    const services = await renderApp({ scenario: 'refunded' });
    await tapControls('Settings', 'Restore purchase');
    await restartApp(services);
    expect(getControl('Go Pro')).toBeOnTheScreen();
  });

  test('keeps Pro while offline', async () => {
    const { billing, network } = await renderApp({ scenario: 'refunded' });
    billing.restore = async () => ({ pro: false });
    act(() => network.setIsOnline(false));
    await tapControls('Settings', 'Restore purchase');
    expectProInSettings();
  });

  test('keeps Pro while the store is unavailable', async () => {
    const { billing } = await renderApp({ scenario: 'refunded' });
    billing.isAvailable = false;
    await tapControls('Settings', 'Restore purchase');
    expectProInSettings();
  });

  test.each([
    ['the connection drops', ({ network }) => network.setIsOnline(false)],
    ['a purchase completes', ({ billing }) => billing.completePurchase()],
  ])('keeps Pro if %s before the empty answer arrives', async (_description, interruptRestore) => {
    const services = await renderApp({ scenario: 'refunded' });
    services.billing.restore = async () => {
      interruptRestore(services);
      return { pro: false };
    };
    await tapControls('Settings', 'Restore purchase');
    expectProInSettings();
  });
});

describe('ad banner', () => {
  test('opens Pro', async () => {
    await renderApp();
    await tapControls('Go Pro');
    expect(getControl('Buy Pro')).toBeOnTheScreen();
  });

  test.each(['pro', 'offline', 'ad-failure'])('is absent in the %s scenario', async (scenario) => {
    await renderApp({ scenario });
    expect(queryControl('Go Pro')).toBeNull();
  });

  test('collapses when the connection drops', async () => {
    const { network } = await renderApp();
    act(() => network.setIsOnline(false));
    expect(queryControl('Go Pro')).toBeNull();
  });
});
