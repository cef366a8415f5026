/** US Letter, in points. */
export const REPORT_PAGE = { width: 612, height: 792, margin: 48 } as const;
