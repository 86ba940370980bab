import type { Fact } from './FactList';

export const METHOD_FACTS: Fact[] = [
  {
    icon: 'numeric-1-circle-outline',
    title: 'Find the foods',
    text: 'Farro picks out the foods and amounts in your words. For a photo, an AI model names the foods and guesses their weights.',
  },
  {
    icon: 'numeric-2-circle-outline',
    title: 'Look up the carbs',
    text: 'Each food’s carbs per 100 g come from national food tables, or from Open Food Facts for a barcode. If you give no amount, a typical portion is assumed and marked.',
  },
  {
    icon: 'numeric-3-circle-outline',
    title: 'Rate the confidence',
    text: 'Confidence is lower when a food is a loose match, a portion is assumed or some words were not understood.',
  },
];

/** Rounded from docs/accuracy.md. Update both together. */
export const ACCURACY_FACTS: Fact[] = [
  {
    icon: 'pencil-outline',
    title: 'Text: 6 g out on average',
    text: 'Of about 2,000 test descriptions, 8 in 10 were within 10 g, and 1 in 20 was at least 20 g too high. They were computer-written and mostly American, so expect larger errors on real plates.',
  },
  {
    icon: 'camera-outline',
    title: 'Photos: 14 g out on average',
    text: 'Of about 1,000 real meals, 1 in 10 was at least 20 g too high. Meals with 60 g of carbs or more were about 30 g too low. The test reused AI answers from a study, so your results may differ.',
  },
  {
    icon: 'microphone-outline',
    title: 'Voice: read it before sending',
    text: 'With computer voices, from 1 word in 14 to 1 in 3 was misheard, depending on the voice and background noise. Real voices and accents have not been measured. Only English is understood.',
  },
  {
    icon: 'barcode-scan',
    title: 'Barcodes: check the pack',
    text: 'Volunteers enter these figures, and recipes change.',
  },
];

export const PRIVACY_FACTS: Fact[] = [
  {
    icon: 'cloud-upload-outline',
    title: 'What you send for analysis',
    text: 'A photo, recording or description goes to Farro’s server, and a photo on to its AI model. The server sends back the result and keeps none of them.',
  },
  {
    icon: 'barcode',
    title: 'Barcode numbers',
    text: 'A scanned number goes straight to Open Food Facts, which sees your internet address but not your account.',
  },
  {
    icon: 'account-outline',
    title: 'Your account',
    text: 'The server stores your email address, a scrambled form of your password and a record of your sign-ins.',
  },
  {
    icon: 'cellphone-lock',
    title: 'Your diary stays here',
    text: 'Farro sends saved meals and glucose readings only when you share a report or an export. It has no adverts or tracking.',
  },
];

export const SOURCE_FACTS: Fact[] = [
  {
    icon: 'table',
    title: 'US Department of Agriculture',
    text: 'FNDDS 2021–2023 and SR Legacy. Public domain.',
  },
  {
    icon: 'table',
    title: 'Public Health England',
    text: 'CoFID 2021. Open Government Licence v3.0.',
  },
  { icon: 'table', title: 'ANSES, France', text: 'Ciqual 2025. Etalab Open Licence 2.0.' },
  {
    icon: 'barcode',
    title: 'Open Food Facts',
    text: 'Packaged products. Open Database License (ODbL).',
    url: 'https://world.openfoodfacts.org',
  },
];
