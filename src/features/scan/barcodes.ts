import { z } from 'zod';

import type { ScannedBarcode } from '@/services/device/captureTypes';

const UPC_E_PATTERN = /^[01]\d{7}$/;

/** Pads `digits` as Open Food Facts does, so that a product has one key on iOS and Android. */
export function normalizeBarcode(digits: string): string {
  const significantDigits = digits.replace(/\D/g, '').replace(/^0+/, '');
  return significantDigits.padStart(significantDigits.length <= 8 ? 8 : 13, '0');
}

/** Restores the zeros that UPC-E suppresses. The seventh digit says where they belong. */
function expandUpcE(digits: string): string {
  const mode = digits.charAt(6);
  const checkDigit = digits.charAt(7);
  if (mode <= '2') return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
  if (mode === '3') return `${digits.slice(0, 4)}00000${digits.slice(4, 6)}${checkDigit}`;
  if (mode === '4') return `${digits.slice(0, 5)}00000${digits.slice(5, 6)}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
}

/** Returns the codes that the product may be filed under, in the order to try them. */
export function listLookupCodes({ digits, isUpcE }: ScannedBarcode): string[] {
  const codes = isUpcE && UPC_E_PATTERN.test(digits) ? [digits, expandUpcE(digits)] : [digits];
  return codes.map(normalizeBarcode);
}

/** The check digit is not verified, because some real products have a wrong one. */
export const barcodeFieldSchema: z.ZodType<ScannedBarcode, string> = z
  .string()
  .transform((text) => text.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^(\d{8}|\d{12,14})$/, 'Enter all 8, 12 or 13 digits'))
  .transform((digits) => ({ digits, isUpcE: UPC_E_PATTERN.test(digits) }));
