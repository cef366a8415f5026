import type { BoxCategory } from '../../domain/boxCategories';

export type DrawingName = BoxCategory | 'custom';

/** SVG elements on a 48 × 48 canvas, drawn for this project. */
export const BOX_DRAWING_SHAPES: Record<DrawingName, string> = {
  square4: `
    <path d="M6 14l8 -8h28v28l-8 8v-28z" fill="currentColor" fill-opacity=".28"/>
    <path d="M34 14l8 -8"/>
    <path d="M6 42l8 -8V14m0 20H34" stroke-width="1" opacity=".55"/>
    <rect x="6" y="14" width="28" height="28" rx="1"/>
    <ellipse cx="38" cy="19.3" rx="1.7" ry="2.8" stroke-width="1.2"/>
    <ellipse cx="38" cy="28.7" rx="1.7" ry="2.8" stroke-width="1.2"/>
    <circle cx="24" cy="24" r="3.4" stroke-width="1.2"/>`,
  square4_1116: `
    <path d="M3 12l9 -9h33v33l-9 9v-33z" fill="currentColor" fill-opacity=".28"/>
    <path d="M36 12l9 -9"/>
    <path d="M3 45l9 -9V12m0 24H36" stroke-width="1" opacity=".55"/>
    <rect x="3" y="12" width="33" height="33" rx="1"/>
    <ellipse cx="40.5" cy="15.8" rx="1.7" ry="2.8" stroke-width="1.2"/>
    <ellipse cx="40.5" cy="24.0" rx="1.7" ry="2.8" stroke-width="1.2"/>
    <ellipse cx="40.5" cy="32.3" rx="1.7" ry="2.8" stroke-width="1.2"/>
    <circle cx="24" cy="24" r="3.4" stroke-width="1.2"/>`,
  device3x2: `
    <path d="M10 14l9 -9h18v26l-9 9v-26z" fill="currentColor" fill-opacity=".28"/>
    <path d="M28 14l9 -9"/>
    <path d="M10 40l9 -9V14m0 17H28" stroke-width="1" opacity=".55"/>
    <rect x="10" y="14" width="18" height="26" rx="1"/>
    <ellipse cx="32.5" cy="18.2" rx="1.7" ry="2.8" stroke-width="1.2"/>
    <ellipse cx="32.5" cy="26.8" rx="1.7" ry="2.8" stroke-width="1.2"/>
    <circle cx="23.5" cy="22.5" r="2" stroke-width="1.2"/>
    <path d="M16 14v-4h6v4zM16 40v4h6v-4z" fill="currentColor"/>`,
  roundOct: `
    <path d="M14 13l7-7h12l9 9v12l-7 7V22l-9-9z" fill="currentColor" fill-opacity=".28"/>
    <path d="M14 13h12l9 9v12l-9 9H14l-9-9V22zM26 13l7-7M35 22l7-7"/>
    <circle cx="22" cy="26" r="3.4" stroke-width="1.2"/>
    <circle cx="12.5" cy="20.5" r="1.2" fill="currentColor" stroke="none"/>
    <circle cx="27.5" cy="35.5" r="1.2" fill="currentColor" stroke="none"/>`,
  device4x2_125: `
    <path d="M11 11l7 -7h18v33l-7 7v-33z" fill="currentColor" fill-opacity=".28"/>
    <path d="M29 11l7 -7"/>
    <path d="M11 44l7 -7V11m0 26H29" stroke-width="1" opacity=".55"/>
    <rect x="11" y="11" width="18" height="33" rx="1"/>
    <ellipse cx="32.5" cy="15.8" rx="1.7" ry="2.8" stroke-width="1.2"/>
    <ellipse cx="32.5" cy="24.0" rx="1.7" ry="2.8" stroke-width="1.2"/>
    <ellipse cx="32.5" cy="32.3" rx="1.7" ry="2.8" stroke-width="1.2"/>
    <circle cx="23.5" cy="24" r="2" stroke-width="1.2"/>
    <circle cx="20" cy="14.5" r="1.2" fill="currentColor" stroke="none"/>
    <circle cx="20" cy="40.5" r="1.2" fill="currentColor" stroke="none"/>`,
  masonry: `
    <path d="M10 15l10 -10h18v28l-10 10v-28z" fill="currentColor" fill-opacity=".28"/>
    <path d="M28 15l10 -10"/>
    <path d="M10 43l10 -10V15m0 18H28" stroke-width="1" opacity=".55"/>
    <rect x="10" y="15" width="18" height="28" rx="1"/>
    <ellipse cx="33" cy="19.3" rx="1.7" ry="2.8" stroke-width="1.2"/>
    <ellipse cx="33" cy="28.7" rx="1.7" ry="2.8" stroke-width="1.2"/>
    <circle cx="24" cy="24" r="2" stroke-width="1.2"/>
    <path d="M1 20h5M1 29h5M1 38h5M42 12h5M42 21h5M42 30h5" opacity=".5"/>`,
  FS: `
    <path d="M11 17l6 -6h20v28l-6 6v-28z" fill="currentColor" fill-opacity=".28"/>
    <path d="M31 17l6 -6"/>
    <path d="M11 45l6 -6V17m0 22H31" stroke-width="1" opacity=".55"/>
    <rect x="11" y="17" width="20" height="28" rx="1"/>
    <circle cx="24" cy="28" r="2" stroke-width="1.2"/>
    <path d="M19.5 5v8a4.5 1.8 0 0 0 9 0v-8"/>
    <ellipse cx="24" cy="5" rx="4.5" ry="1.8"/>
    <circle cx="21" cy="20.5" r="1.2" fill="currentColor" stroke="none"/>
    <circle cx="21" cy="42" r="1.2" fill="currentColor" stroke="none"/>`,
  FD: `
    <path d="M9 18l10 -10h20v27l-10 10v-27z" fill="currentColor" fill-opacity=".28"/>
    <path d="M29 18l10 -10"/>
    <path d="M9 45l10 -10V18m0 17H29" stroke-width="1" opacity=".55"/>
    <rect x="9" y="18" width="20" height="27" rx="1"/>
    <circle cx="24" cy="26.5" r="2" stroke-width="1.2"/>
    <path d="M19.5 4.5v8a4.5 1.8 0 0 0 9 0v-8"/>
    <ellipse cx="24" cy="4.5" rx="4.5" ry="1.8"/>
    <circle cx="19" cy="21.5" r="1.2" fill="currentColor" stroke="none"/>
    <circle cx="19" cy="42" r="1.2" fill="currentColor" stroke="none"/>`,
  custom: `
    <rect x="8" y="8" width="32" height="32" rx="5" stroke-dasharray="4 4" fill="currentColor" fill-opacity=".1"/>
    <path d="M17 31l1-5 10-10 4 4-10 10z"/>`,
};
