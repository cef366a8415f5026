import { htmlEscape } from 'escape-goat';

import { APP_ICON_SVG } from '../appIconSvg';
import type { FillLine, Verdict } from '../CalcResult';
import type { Evaluation } from '../evaluateForm';
import { REPORT_STYLES } from './reportStyles';
import { describeBox, describeBoxVolume } from '../text/describeBox';
import {
  describeRecommendation,
  describeClampReminder,
  describeMarkedBox,
  type RecommendationText,
} from '../text/describeRecommendation';
import {
  describeCombinedGrounds,
  describeExactMinimum,
  describeMargin,
  describeMinimumVolume,
} from '../text/describeResult';
import { formatDate } from '../text/formatDates';
import { formatFillPercent, formatVolume } from '../text/formatNumbers';
import { listDeviceWarnings } from '../text/listDeviceWarnings';
import {
  CODE_REFERENCE,
  DISCLAIMER,
  NO_STANDARD_BOX_MESSAGE,
  VERDICT_LABELS,
} from '../text/messages';

const VERDICT_ICON_PATHS: Record<Verdict, string> = {
  pass: 'M3 13l6 6L21 6',
  fail: 'M5 5l14 14M19 5L5 19',
};

function renderNote(text: string | null): string {
  return text === null ? '' : htmlEscape`<p class="note">${text}</p>`;
}

function renderSummary({ input, result }: Evaluation): string {
  if (result.status === 'empty') throw new Error('Cannot render a report: result.status=empty');
  return htmlEscape`
    <section class="summary">
      <div class="verdict">
        <p class="status ${result.status}">
          <svg viewBox="0 0 24 24"><path d="${VERDICT_ICON_PATHS[result.status]}"/></svg>
          ${VERDICT_LABELS[result.status]}
        </p>
        <strong>${describeMargin(result)}</strong>
      </div>
      <dl>
        <dt>Box</dt><dd>${describeBox(input)}</dd>
        <dt>Box volume</dt><dd>${describeBoxVolume(input)}</dd>
        <dt>Required volume</dt><dd>${formatVolume(result.requiredIn3)}</dd>
        <dt>Fill</dt><dd>${formatFillPercent(result)}</dd>
      </dl>
    </section>`;
}

function renderLine(line: FillLine): string {
  return htmlEscape`
    <tr>
      <td>${line.label}</td>
      <td>${line.clause}</td>
      <td class="number">${line.count}</td>
      <td class="number">${formatVolume(line.unitIn3)}</td>
      <td class="number">${formatVolume(line.subtotalIn3)}</td>
    </tr>`;
}

function renderBreakdown(evaluation: Evaluation): string {
  const { lines, requiredIn3 } = evaluation.result;
  return `
    <h2>Breakdown</h2>
    <table>
      <thead>
        <tr>
          <th>Item</th>
          <th>Clause</th>
          <th class="number">Allowances</th>
          <th class="number">Each</th>
          <th class="number">Subtotal</th>
        </tr>
      </thead>
      <tbody>
        ${lines.map(renderLine).join('')}
        <tr class="total">
          <th colspan="4">Required volume</th>
          <td class="number">${formatVolume(requiredIn3)}</td>
        </tr>
      </tbody>
    </table>
    ${renderNote(describeCombinedGrounds(evaluation))}`;
}

function renderRecommendation({ caption, title, detail, warning }: RecommendationText): string {
  return htmlEscape`
    <tr>
      <td><strong>${title}</strong><p class="muted">${caption}</p></td>
      <td class="number">${detail}<p class="muted">${warning ?? ''}</p></td>
    </tr>`;
}

function renderOverfill(evaluation: Evaluation): string {
  const { input, result, recommendations } = evaluation;
  if (result.status !== 'fail') return '';
  const rows = recommendations.map((item) =>
    renderRecommendation(describeRecommendation(item, input)),
  );
  return `
    <section class="overfill">
      <h2>${describeMinimumVolume(result)}</h2>
      ${renderNote(describeExactMinimum(result))}
      ${renderNote(result.suggestedBoxId === null ? NO_STANDARD_BOX_MESSAGE : null)}
      ${renderNote(describeMarkedBox(evaluation))}
      <table>${rows.join('')}</table>
      ${renderNote(describeClampReminder(input))}
    </section>`;
}

/** A self-contained HTML document. Throws unless the status is `pass` or `fail`. */
export function createReportHtml(evaluation: Evaluation, title: string, date: Date): string {
  return `<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${htmlEscape(title)}</title>
        <style>${REPORT_STYLES}</style>
      </head>
      <body>
        <header>
          ${APP_ICON_SVG}
          <div><strong>Cubicwire</strong><p class="muted">Box fill report</p></div>
          <div class="edition"><b>${formatDate(date)}</b><p class="muted">${CODE_REFERENCE}</p></div>
        </header>
        <h1>${htmlEscape(title)}</h1>
        ${renderSummary(evaluation)}
        ${listDeviceWarnings(evaluation.input)
          .map((warning) => renderNote(`Warning: ${warning}`))
          .join('')}
        ${renderBreakdown(evaluation)}
        ${renderOverfill(evaluation)}
        <footer>${DISCLAIMER}</footer>
      </body>
    </html>`;
}
