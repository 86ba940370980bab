/** A4, in points. iOS takes the margin from the print options, and Android from the HTML's `@page`. */
export const PDF_PAGE = { width: 595, height: 842, margin: 35 } as const;
