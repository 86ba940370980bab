export const ESTIMATE_DISCLAIMER = 'Estimate – please verify';

export const FULL_DISCLAIMER =
  'Farro gives no medical advice and never suggests an insulin dose. Estimates are indicative ' +
  'only and must always be checked. Consult a health professional before any treatment decision.';
