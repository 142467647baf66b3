import type { ReactNode } from 'react'
import { Text } from 'react-native-svg'
import type { ColorRole } from '@/shared/theme/colors'
import { textVariants } from '@/shared/theme/typography'
import { useAppTheme } from '@/shared/theme/useAppTheme'

interface ChartLabelProps {
  x: number
  /** The baseline. */
  y: number
  anchor?: 'middle' | 'end'
  color?: ColorRole
  children: string
}

/** An axis label inside an SVG. */
export function ChartLabel({
  anchor,
  color = 'secondaryText',
  ...textProps
}: ChartLabelProps): ReactNode {
  const { colors } = useAppTheme()
  const { fontFamily, fontSize } = textVariants.label
  return (
    <Text
      {...textProps}
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily={fontFamily}
      fontSize={fontSize}
    />
  )
}
