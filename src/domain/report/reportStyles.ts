import { REPORT_PAGE } from './reportPage';

/** Rules and weight carry the structure, so that the report reads the same in black and white. */
export const REPORT_STYLES = `
  @page { size: letter; margin: ${REPORT_PAGE.margin}pt; }
  * { box-sizing: border-box; margin: 0; }
  body {
    color: #15181d;
    font: 10.5pt/1.35 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
    font-variant-numeric: tabular-nums;
  }
  header { display: flex; align-items: center; padding-bottom: 10pt; border-bottom: 2pt solid; }
  header svg { width: 32pt; height: 32pt; margin-right: 9pt; }
  header strong { font-size: 13pt; }
  header .edition { margin-left: auto; text-align: right; }
  h1 { margin-top: 16pt; font-size: 20pt; line-height: 1.2; overflow-wrap: anywhere; white-space: pre-wrap; }
  h2 { margin: 16pt 0 4pt; font-size: 13pt; break-after: avoid; }
  .muted, dt { color: #4a505a; font-size: 9.5pt; }
  .summary { display: flex; margin-top: 10pt; border: 1.5pt solid; border-radius: 8pt; }
  .verdict { display: flex; flex: none; flex-direction: column; justify-content: center; width: 170pt; padding: 10pt 14pt; border-right: 1.5pt solid; }
  .status { display: flex; align-items: center; font-size: 28pt; font-weight: 800; line-height: 1.1; }
  .status svg { width: 26pt; height: 26pt; margin-right: 5pt; fill: none; stroke: currentColor; stroke-width: 3.5; stroke-linecap: round; stroke-linejoin: round; }
  .pass { color: #0a7340; }
  .fail { color: #be2420; }
  dl { display: grid; flex: 1; grid-template-columns: 86pt 1fr; gap: 3pt 0; align-items: baseline; padding: 10pt 14pt; }
  dd { font-weight: 700; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 4pt 10pt 4pt 0; border-bottom: 0.5pt solid #9aa0aa; text-align: left; vertical-align: baseline; }
  thead th { border-bottom: 1pt solid; font-size: 9.5pt; }
  .number { padding: 4pt 0 4pt 10pt; text-align: right; white-space: nowrap; }
  .total > * { border-top: 1.5pt solid; border-bottom: 0; font-size: 12pt; font-weight: 700; }
  .note { margin-top: 5pt; }
  tr, .overfill, footer { break-inside: avoid; }
  footer { margin-top: 18pt; padding-left: 9pt; border-left: 2pt solid; }
`;
