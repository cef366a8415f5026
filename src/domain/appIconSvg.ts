/** The app's mark, for screens and the report. */
export const APP_ICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
  <rect width="96" height="96" rx="22" fill="#FFC72C"/>
  <path d="M36 19h24l17 17v24L60 77H36L19 60V36z" fill="#15181D" stroke="#15181D" stroke-width="6" stroke-linejoin="round"/>
  <path d="M34 49l10 10 19-21" fill="none" stroke="#FFC72C" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
  <circle cx="32" cy="32" r="2.6" fill="#FFC72C"/>
  <circle cx="64" cy="64" r="2.6" fill="#FFC72C"/>
</svg>`;
