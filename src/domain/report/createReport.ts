import type { Evaluation } from '../evaluateForm';
import { createReportFileName } from './createReportFileName';
import { createReportHtml } from './createReportHtml';
import { getBoxName } from '../text/describeBox';
import { formatDate } from '../text/formatDates';

/** The report is named after `recordTitle` or, without one, after the box and `date`. */
export function createReport(
  evaluation: Evaluation,
  recordTitle: string | undefined,
  date: Date,
): { html: string; fileName: string } {
  const boxName = getBoxName(evaluation.input);
  return {
    html: createReportHtml(evaluation, recordTitle ?? boxName, date),
    fileName: createReportFileName(recordTitle ?? `${boxName}, ${formatDate(date)}`),
  };
}
