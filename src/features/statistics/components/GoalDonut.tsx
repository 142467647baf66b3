import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Circle, Svg } from 'react-native-svg'
import { AppText } from '@/shared/components/text/AppText'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useAppTheme } from '@/shared/theme/useAppTheme'

const SIZE = 120
const CENTER = SIZE / 2
const STROKE_WIDTH = 16
const RADIUS = CENTER - STROKE_WIDTH / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const SEGMENT_GAP = 2

/** `reachedRate` is from 0 to 1, or `null` while no item has a used month. */
export function GoalDonut({ reachedRate }: { reachedRate: number | null }): ReactNode {
  const { colors } = useAppTheme()
  const { formatPercent } = useFormatter()
  const boundary = reachedRate ?? 0
  const label =
    reachedRate === null
      ? 'No goals to count yet'
      : `${formatPercent(reachedRate)} of goals reached`

  return (
    <View accessible role="img" aria-label={label} style={styles.donut}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <DonutSegment start={0} end={boundary} color={colors.success} />
        <DonutSegment
          start={boundary}
          end={1}
          color={reachedRate === null ? colors.hairline : colors.outline}
        />
      </Svg>
      <AppText variant="title" maxFontSizeMultiplier={1.2}>
        {formatPercent(reachedRate)}
      </AppText>
    </View>
  )
}

interface DonutSegmentProps {
  /** A fraction of the circle, clockwise from the top. */
  start: number
  end: number
  color: string
}

function DonutSegment({ start, end, color }: DonutSegmentProps): ReactNode {
  if (start === end) return null
  const gap = end - start === 1 ? 0 : SEGMENT_GAP
  const length = Math.max(1, (end - start) * CIRCUMFERENCE - gap)

  return (
    <Circle
      cx={CENTER}
      cy={CENTER}
      r={RADIUS}
      fill="none"
      stroke={color}
      strokeWidth={STROKE_WIDTH}
      strokeDasharray={[length, CIRCUMFERENCE]}
      transform={`rotate(${start * 360 - 90} ${CENTER} ${CENTER})`}
    />
  )
}

const styles = StyleSheet.create({
  donut: { alignItems: 'center', justifyContent: 'center', width: SIZE, height: SIZE },
})
