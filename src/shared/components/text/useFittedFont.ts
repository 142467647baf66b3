import { type LayoutChangeEvent, useWindowDimensions } from 'react-native'
import { useLayoutWidth } from '@/shared/hooks/useLayoutWidth'
import { getMaxFontScale, type TextVariant, textVariants } from '@/shared/theme/typography'

// The width of a tabular digit of the heaviest weight, as a fraction of the font size.
const CHARACTER_WIDTH_EM = 0.63

interface FittedFont {
  /** Includes the phone's font scale, so the text must set `allowFontScaling={false}`. */
  fontSize: number
  lineHeight: number
  onLayout: (event: LayoutChangeEvent) => void
}

/** Shrinks a variant until `text` fits on one line of the measured view. It works for inputs too. */
export function useFittedFont(text: string, variant: TextVariant): FittedFont {
  const { width, onLayout } = useLayoutWidth()
  const { fontScale } = useWindowDimensions()
  const { fontSize, lineHeight } = textVariants[variant]

  const fittingScale = width / (text.length * CHARACTER_WIDTH_EM * fontSize)
  const scale = Math.min(fontScale, getMaxFontScale(variant), fittingScale)
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale, onLayout }
}
