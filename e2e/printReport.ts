import { evaluateForm } from '../src/domain/evaluateForm';
import { createReport } from '../src/domain/report/createReport';

/** Prints a report with Chromium and returns the PDF. With `path`, it also writes the file. */
export async function printReport(page, { form, title, path }) {
  await page.setContent(createReport(evaluateForm(form), title, new Date()).html);
  return page.pdf({ path, preferCSSPageSize: true });
}
