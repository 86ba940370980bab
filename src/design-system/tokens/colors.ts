export const lightColors = {
  background: '#F6F3EC',
  surface: '#FFFDF7',
  surfaceRaised: '#FFFDF7',
  surfaceInset: '#E5E0D7',
  surfacePressed: '#EFE9DD',
  divider: '#E2DCCF',
  outline: '#80817A',

  text: '#1C1C1A',
  textSecondary: '#5A635A',
  textDisabled: '#A5A69F',
  link: '#355E52',

  primary: '#355E52',
  primaryPressed: '#264F44',
  onPrimary: '#FFFDF7',
  primaryDisabled: '#C9D8C2',
  onPrimaryDisabled: '#555E55',
  secondary: '#E2DCCF',
  secondaryPressed: '#D5CDBD',
  selected: '#E1EADD',
  onSelected: '#264F44',

  successTint: '#D6E8D2',
  onSuccessTint: '#1F391D',
  warning: '#A87312',
  warningTint: '#FAE6B8',
  onWarningTint: '#452D07',
  danger: '#8E4B47',
  dangerTint: '#F2D6D1',
  onDangerTint: '#3A1110',

  carbs: '#237162',
  carbsMuted: '#5A9589',
  carbsTint: '#C5EFE2',
  glucose: '#374E98',
  glucoseTint: '#D0D9F5',
  glucoseBand: '#E8EBF6',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#1D1913',
  surface: '#2A251D',
  surfaceRaised: '#3E382D',
  surfaceInset: '#110E0A',
  surfacePressed: '#3A342A',
  divider: '#3A342A',
  outline: '#80817A',

  text: '#E4E3DE',
  textSecondary: '#ABACA5',
  textDisabled: '#62665E',
  link: '#9AB594',

  primary: '#9AB594',
  primaryPressed: '#82A280',
  onPrimary: '#1C1C1A',
  primaryDisabled: '#343A2F',
  onPrimaryDisabled: '#ABACA5',
  secondary: '#3E382D',
  secondaryPressed: '#4E473B',
  selected: '#123A30',
  onSelected: '#C9D8C2',

  successTint: '#1F391D',
  onSuccessTint: '#B4D3AE',
  warning: '#D89A27',
  warningTint: '#452D07',
  onWarningTint: '#F4D07E',
  danger: '#DB9288',
  dangerTint: '#431917',
  onDangerTint: '#E5AEA6',

  carbs: '#64C7B0',
  carbsMuted: '#4C8576',
  carbsTint: '#113B34',
  glucose: '#93A5DF',
  glucoseTint: '#1D2C5E',
  glucoseBand: '#272B3F',
};
