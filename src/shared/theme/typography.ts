// Android ignores `fontWeight` for a loaded font, so each weight is its own family.
export const fontFamilies = {
  medium: 'Manrope-Medium',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
} as const

export const textVariants = {
  figure: { fontFamily: fontFamilies.extraBold, fontSize: 48, lineHeight: 60 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 24, lineHeight: 32 },
  statistic: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  section: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  smallBold: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 17 },
  labelBold: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 17 },
} as const

export type TextVariant = keyof typeof textVariants

/** Headings and figures grow less than body text, as in both platforms' own type scales. */
export function getMaxFontScale(variant: TextVariant): number {
  return textVariants[variant].fontSize >= textVariants.section.fontSize ? 1.5 : 2
}
