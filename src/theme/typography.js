// Each weight is a separate font file, selected by its PostScript name.
export const fontFamilies = {
  medium: 'Manrope-Medium',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
};

const createTextStyle = (fontSize, lineHeight, fontFamily) => ({
  fontSize,
  lineHeight,
  fontFamily,
});

const { medium, bold, extraBold } = fontFamilies;

export const typography = {
  display: createTextStyle(36, 44, extraBold),
  title: createTextStyle(28, 34, extraBold),
  headline: createTextStyle(22, 28, extraBold),
  subheadline: createTextStyle(19, 25, extraBold),
  section: createTextStyle(17, 22, extraBold),
  rowTitle: createTextStyle(16, 23, bold),
  body: createTextStyle(16, 23, medium),
  bodyStrong: createTextStyle(16, 23, bold),
  secondary: createTextStyle(14, 20, medium),
  label: createTextStyle(14, 20, bold),
  chip: createTextStyle(13, 18, bold),
  tab: createTextStyle(12, 18, bold),
  shareTitle: createTextStyle(24, 31, extraBold),
  shareBody: createTextStyle(20, 28, medium),
};
