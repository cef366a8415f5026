import { expect, test } from '@playwright/test';

import { printReport } from './printReport';
import { FORMS } from '../test/fixtures/forms';

for (const formName of ['pass', 'ringFail']) {
  test(`the ${formName} report is one US Letter page`, async ({ page }) => {
    const pdf = await printReport(page, { form: FORMS[formName] });
    expect(pdf.toString('latin1').match(/\/MediaBox \[.*?\]/g)).toEqual([
      '/MediaBox [0 0 612 792]',
    ]);
  });
}
