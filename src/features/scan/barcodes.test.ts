import { barcodeFieldSchema, listLookupCodes, normalizeBarcode } from './barcodes';

describe('normalizeBarcode', () => {
  it.each([
    ['EAN-13', '3017620422003', '3017620422003'],
    ['UPC-A', '034000470693', '0034000470693'],
    ['EAN-8', '12345670', '12345670'],
    ['padded EAN-8', '0000012345670', '12345670'],
    ['GTIN-14 with a leading zero', '03017620422003', '3017620422003'],
    ['the GTIN-14 of a case', '13017620422000', '13017620422000'],
    ['UPC-E', '04252614', '04252614'],
  ])('normalizes %s', (_kind, digits, expected) => {
    expect(normalizeBarcode(digits)).toBe(expected);
  });
});

describe('listLookupCodes', () => {
  it.each([
    ['04252614', '0042100005264'],
    ['01234531', '0012300000451'],
    ['01234543', '0012340000053'],
    ['01234565', '0012345000065'],
  ])('follows UPC-E %s with its expansion', (digits, expansion) => {
    expect(listLookupCodes({ digits, isUpcE: true })).toEqual([digits, expansion]);
  });

  it('does not expand EAN-8', () => {
    expect(listLookupCodes({ digits: '12345670', isUpcE: false })).toEqual(['12345670']);
  });
});

describe('barcodeFieldSchema', () => {
  it.each([
    ['3 017620 422003', { digits: '3017620422003', isUpcE: false }],
    ['0-425261-4', { digits: '04252614', isUpcE: true }],
    ['96385074', { digits: '96385074', isUpcE: false }],
  ])('accepts "%s"', (text, expected) => {
    expect(barcodeFieldSchema.parse(text)).toEqual(expected);
  });

  it.each(['', '425261', '3400047069', '301762042200x', '123456789012345'])(
    'rejects "%s"',
    (text) => {
      expect(barcodeFieldSchema.safeParse(text).success).toBe(false);
    },
  );
});
