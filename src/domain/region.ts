import type { GlucoseUnit } from './glucose';

const MMOL_L_REGIONS =
  'AU BA BG BY CA CH CN CZ DK EE FI GB HK HR HU IE IS KZ LT LV MT MY NL NO NZ RS RU SE SG SI SK UA VN ZA'.split(
    ' ',
  );

/** The EU, EFTA, the UK, Australia and New Zealand, where labels exclude fiber from carbohydrate. */
const AVAILABLE_CARBS_REGIONS =
  'AT AU BE BG CH CY CZ DE DK EE ES FI FR GB GR HR HU IE IS IT LI LT LU LV MT NL NO NZ PL PT RO SE SI SK'.split(
    ' ',
  );

interface RegionDefaults {
  glucoseUnit: GlucoseUnit;
  subtractsFiber: boolean;
}

/** Suggests settings for `regionCode`, an ISO 3166-1 alpha-2 code. */
export function getRegionDefaults(regionCode: string | null): RegionDefaults {
  return {
    glucoseUnit: MMOL_L_REGIONS.includes(regionCode ?? '') ? 'mmol/L' : 'mg/dL',
    subtractsFiber: AVAILABLE_CARBS_REGIONS.includes(regionCode ?? ''),
  };
}
