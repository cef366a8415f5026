import { expect } from '@playwright/test';

import { FORMS } from '../test/fixtures/forms';

const tapControls =
  (...names) =>
  (app) =>
    app.tapControls(...names);
const typeText = (name, text) => (app) => app.getControl(name).fill(text);
const scrollTo = (heading) => (app) => app.scrollToHeading(heading);
const waitForText = (text) => (app) => expect(app.getText(text)).toBeVisible();

/** Longer than a pressed state and the double-tap guard. */
const SETTLE_DELAY_MS = 400;

const FORMS_WITHOUT_RESULT = ['empty', 'noItems', 'missingSize'];
const openPro = tapControls('Settings', 'Get Cubicwire Pro');
const revokePro = [tapControls('Settings', 'Restore purchase'), waitForText('no longer lists')];

/**
 * Every screen and state. A state with a `form` is shown to a free user in light and to a Pro user
 * in dark. A state that only a free user can reach is `isLightOnly`, because dark needs Pro.
 */
const STATES = [
  ...Object.entries(FORMS).map(([name, form]) => ({ name: `calculator-${name}`, form, steps: [] })),
  ...['Conductors', 'Grounds', 'Fittings'].map((heading) => ({
    name: `form-${heading.toLowerCase()}`,
    form: FORMS.pass,
    steps: [scrollTo(heading)],
  })),
  { name: 'form-missingSize', form: FORMS.missingSize, steps: [scrollTo('Grounds')] },
  {
    name: 'form-deviceWarnings',
    form: FORMS.deviceWarnings,
    steps: [(app) => app.getText('A device is set').scrollIntoViewIfNeeded()],
  },
  { name: 'form-largest', form: FORMS.largest, steps: [scrollTo('Grounds')] },
  { name: 'form-resetToast', form: FORMS.pass, steps: [tapControls('Reset')] },

  {
    name: 'sheet-ring',
    form: FORMS.fail,
    steps: [tapControls('Add ring or gang'), typeText('Ring volume', '5.5')],
  },
  {
    name: 'sheet-ringError',
    form: FORMS.pass,
    steps: [tapControls('Add ring or gang'), typeText('Ring volume', '5 1/2')],
  },
  { name: 'sheet-gangs', form: FORMS.gangedMasonry, steps: [tapControls('Add ring or gang')] },
  ...['cables', 'conductors', 'grounds', 'devices', 'fittings'].map((topic) => ({
    name: `sheet-guide-${topic}`,
    form: FORMS.pass,
    steps: [tapControls(`How to count ${topic}`)],
  })),
  {
    name: 'sheet-guide-box',
    form: FORMS.pass,
    steps: [tapControls('Change box', 'How to count box volume')],
  },
  { name: 'sheet-save', form: FORMS.pass, isPro: true, steps: [tapControls('Save')] },
  {
    name: 'sheet-saveError',
    form: FORMS.pass,
    isPro: true,
    steps: [tapControls('Save'), typeText('Title', 'Kitchen '.repeat(9))],
  },

  { name: 'picker-empty', form: FORMS.empty, steps: [tapControls('Choose a box')] },
  { name: 'picker-contents', form: FORMS.fail, steps: [tapControls('Change box')] },
  { name: 'picker-ring', form: FORMS.ringFail, steps: [tapControls('Change box')] },
  {
    name: 'picker-error',
    form: FORMS.customFail,
    steps: [tapControls('Change box'), typeText('Custom volume', '0')],
  },
  {
    name: 'picker-middle',
    form: FORMS.pass,
    steps: [tapControls('Change box'), scrollTo('3 × 2 device')],
  },
  { name: 'picker-end', form: FORMS.pass, steps: [tapControls('Change box'), scrollTo('Masonry')] },

  ...Object.entries(FORMS)
    .filter(([name]) => !FORMS_WITHOUT_RESULT.includes(name))
    .map(([name, form]) => ({ name: `result-${name}`, form, steps: [tapControls('Details')] })),
  {
    name: 'result-derivation',
    form: FORMS.isolatedGrounds,
    steps: [tapControls('Details', '6 equipment grounds'), scrollTo('Breakdown')],
  },
  {
    name: 'result-largestBreakdown',
    form: FORMS.largest,
    steps: [tapControls('Details', 'Terminal blocks')],
  },
  { name: 'result-applied', form: FORMS.fail, steps: [tapControls('Details', 'Use this box')] },
  {
    name: 'result-pdfFailure',
    scenario: 'pdf-failure',
    steps: [
      tapControls('Choose a box', 'Use 18 cubic inches', 'Add 12/2 cable', 'Details', 'Export PDF'),
      waitForText('Couldn’t export'),
    ],
  },

  { name: 'history-list', scenario: 'pro-with-history', steps: [tapControls('History')] },
  {
    name: 'history-swiped',
    scenario: 'pro-with-history',
    steps: [tapControls('History'), (app) => app.swipeRow('Dining light', 100)],
  },
  {
    name: 'history-deleted',
    scenario: 'pro-with-history',
    steps: [
      tapControls('History'),
      (app) => app.swipeRow('Dining light', 300),
      waitForText('Deleted “Dining light”'),
    ],
  },
  {
    name: 'history-rename',
    scenario: 'pro-with-history',
    steps: [tapControls('History'), (app) => app.holdControl('Hall 3-way')],
  },
  {
    name: 'history-writeFailure',
    scenario: 'storage-failure',
    steps: [
      tapControls('History'),
      (app) => app.holdControl('Hall 3-way'),
      tapControls('Rename'),
      waitForText('Couldn’t rename'),
    ],
  },
  { name: 'history-empty', scenario: 'pro', steps: [tapControls('History')] },
  { name: 'history-unreadable', scenario: 'history-unreadable', steps: [tapControls('History')] },
  { name: 'history-invalid', scenario: 'history-invalid', steps: [tapControls('History')] },
  { name: 'history-locked', isLightOnly: true, steps: [tapControls('History')] },
  {
    name: 'history-readOnly',
    scenario: 'refunded',
    isLightOnly: true,
    steps: [...revokePro, tapControls('History')],
  },

  { name: 'pro-price', isLightOnly: true, steps: [openPro, waitForText('$2.99')] },
  { name: 'pro-priceLoading', scenario: 'store-slow', isLightOnly: true, steps: [openPro] },
  { name: 'pro-priceUnavailable', scenario: 'offline', isLightOnly: true, steps: [openPro] },
  {
    name: 'pro-buying',
    scenario: 'store-slow',
    isLightOnly: true,
    steps: [openPro, tapControls('Buy Pro')],
  },
  {
    name: 'pro-restoring',
    scenario: 'store-slow',
    isLightOnly: true,
    steps: [openPro, tapControls('Restore purchase')],
  },
  {
    name: 'pro-pending',
    scenario: 'payment-pending',
    isLightOnly: true,
    steps: [openPro, tapControls('Buy Pro')],
  },
  {
    name: 'pro-storeUnavailable',
    scenario: 'store-unavailable',
    isLightOnly: true,
    steps: [openPro, tapControls('Buy Pro')],
  },
  {
    name: 'pro-nothingToRestore',
    isLightOnly: true,
    steps: [openPro, tapControls('Restore purchase')],
  },
  {
    name: 'pro-unlocked',
    steps: [openPro, tapControls('Buy Pro'), waitForText('Pro is unlocked')],
  },

  { name: 'settings-free', isLightOnly: true, steps: [tapControls('Settings')] },
  { name: 'settings-pro', scenario: 'pro-with-history', steps: [tapControls('Settings')] },
  {
    name: 'settings-deleteAll',
    scenario: 'pro-with-history',
    steps: [tapControls('Settings', 'Delete all calculations')],
  },
  { name: 'settings-revoked', scenario: 'refunded', isLightOnly: true, steps: revokePro },
  {
    name: 'error-fallback',
    scenario: 'render-error',
    isLightOnly: true,
    steps: [tapControls('Go Pro'), waitForText('Something went wrong')],
  },
];

/** One entry per state and theme. `openState` leaves the app in that state. */
export const SCREEN_STATES = STATES.flatMap(({ name, steps, isLightOnly, isPro, ...options }) =>
  (isLightOnly ? ['light'] : ['light', 'dark']).map((theme) => ({
    name,
    theme,
    async openState(app, phone) {
      await app.page.emulateMedia({ colorScheme: theme, reducedMotion: 'reduce' });
      await app.openApp({ ...options, phone, isPro: isPro || (options.form && theme === 'dark') });
      for (const runStep of steps) await runStep(app);
      await app.page.waitForTimeout(SETTLE_DELAY_MS);
    },
  })),
);

export const SIMULATED_ERROR_PATTERN = /Simulated render error/;
