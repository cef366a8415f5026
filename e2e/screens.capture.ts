import { PHONES, test } from './AppDriver';
import { SCREEN_STATES, SIMULATED_ERROR_PATTERN } from './screenStates';

test.use({ expectedLogPattern: SIMULATED_ERROR_PATTERN });

for (const phone of Object.values(PHONES)) {
  for (const { name, theme, openState } of SCREEN_STATES) {
    const path = `screenshots/${phone.width}x${phone.height}/${theme}/${name}.png`;
    test(path, async ({ app, page }) => {
      await openState(app, phone);
      await page.screenshot({ path });
    });
  }
}
