import { test } from '@playwright/test';

import { printReport } from './printReport';
import { FORMS } from '../test/fixtures/forms';

const REPORTS = {
  pass: { form: FORMS.isolatedGrounds },
  fail: { form: FORMS.suggestedWithWarning, title: '<b>Bath & "hall" 1/2</b>' },
  longest: {
    form: { ...FORMS.largest, egcAwg: 18, boxGangCount: 6, extensionVolumeIn3: 500 },
    title: 'W'.repeat(60),
  },
};

for (const [name, report] of Object.entries(REPORTS)) {
  const path = `screenshots/reports/${name}.pdf`;
  test(path, async ({ page }) => {
    await printReport(page, { ...report, path });
  });
}
