import { test as baseTest, expect } from '@playwright/test';

import { createVerifiedEntitlement } from '../src/domain/entitlement';
import { STORAGE_KEYS } from '../src/storage/storageKeys';
import { matchPrefix } from '../test/matchPrefix';

export const PHONES = {
  small: { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
  regular: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  large: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
};

function isUncovered(element) {
  const { x, y, width, height } = element.getBoundingClientRect();
  return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
}

/** Drives the exported preview as a user does. */
export class AppDriver {
  page;
  session;

  constructor(page) {
    this.page = page;
  }

  /** `form`, `records` and `isPro` seed real storage, so they apply to the default scenario. */
  async openApp({ scenario = 'free', phone = PHONES.regular, form, records, isPro } = {}) {
    const { width, height, insets } = phone;
    await this.page.setViewportSize({ width, height });
    this.session = await this.page.context().newCDPSession(this.page);
    await this.session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    const entries = [
      [STORAGE_KEYS.draft, form && { form, recordId: null }],
      [STORAGE_KEYS.history, records],
      [STORAGE_KEYS.entitlement, isPro && createVerifiedEntitlement(true)],
    ].flatMap(([key, value]) => (value ? [[key, JSON.stringify(value)]] : []));
    // A file of the export that has the app's origin and does not start the app.
    await this.page.goto('/metadata.json');
    await this.page.evaluate(
      (items) => items.forEach(([key, text]) => localStorage.setItem(key, text)),
      entries,
    );
    await this.page.goto(`/?scenario=${scenario}`);
    await expect(this.getPanel()).toBeVisible();
  }

  getPanel() {
    return this.page.getByTestId('summary-panel');
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  /** The topmost control whose accessible name starts with `name`. */
  getControl(name) {
    return ['button', 'tab', 'switch', 'radio', 'textbox']
      .map((role) => this.page.getByRole(role, { name: matchPrefix(name) }))
      .reduce((union, locator) => union.or(locator))
      .last();
  }

  async tapControls(...names) {
    for (const name of names) await this.getControl(name).tap();
  }

  /** Fails unless each control is wholly on screen without scrolling. */
  async tapWithoutScrolling(...names) {
    for (const name of names) {
      await expect(this.getControl(name)).toBeInViewport({ ratio: 1 });
      // Playwright scrolls when it retries a tap that a transition or the double-tap guard took.
      await expect.poll(() => this.getControl(name).evaluate(isUncovered)).toBe(true);
      await this.tapControls(name);
    }
  }

  /** The control's center, once it can take a touch. */
  async findTouchPoint(name) {
    await this.getControl(name).hover({ trial: true });
    const { x, y, width, height } = await this.getControl(name).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  async dispatchTouch(type, ...touchPoints) {
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async holdControl(name) {
    await this.dispatchTouch('touchStart', await this.findTouchPoint(name));
    await this.page.waitForTimeout(1000);
    await this.dispatchTouch('touchEnd');
  }

  async swipeRow(name, distance) {
    const { x, y } = await this.findTouchPoint(name);
    const startX = x + distance / 2;
    await this.dispatchTouch('touchStart', { x: startX, y });
    for (let offset = 20; offset <= distance; offset += 20) {
      await this.dispatchTouch('touchMove', { x: startX - offset, y });
    }
    // Without a pause the swipe is a fling, and Chromium uses the next tap to stop it.
    await this.page.waitForTimeout(200);
    await this.dispatchTouch('touchEnd');
  }

  async scrollToHeading(name) {
    await this.page
      .getByRole('heading', { name })
      .last()
      .evaluate((heading) => {
        let container = heading.parentElement;
        while (getComputedStyle(container).overflowY !== 'auto')
          container = container.parentElement;
        container.scrollTop +=
          heading.getBoundingClientRect().top - container.getBoundingClientRect().top - 12;
      });
  }
}

/** Every test also fails if the app logs an error or a warning, or requests another origin. */
export const test = baseTest.extend({
  expectedLogPattern: [null, { option: true }],
  app: async ({ page, baseURL, expectedLogPattern }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    page.on('request', (request) => {
      if (!request.url().startsWith(baseURL)) problems.push(`Request to ${request.url()}`);
    });
    await runTest(new AppDriver(page));
    expect(problems.filter((problem) => !expectedLogPattern?.test(problem))).toEqual([]);
  },
});
