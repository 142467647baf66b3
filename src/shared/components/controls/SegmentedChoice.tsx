import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { radii, sizes, spacing } from '@/shared/theme/tokens'
import { AppText } from '../text/AppText'
import type { ChoiceProps } from './ChoiceChips'
import { TouchTarget } from './TouchTarget'

/** Paper's `SegmentedButtons` is below the minimum touch target and truncates large text. */
export function SegmentedChoice<Value>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles()
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map((option, index) => {
        const isSelected = option.value === value
        return (
          <TouchTarget
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              index > 0 && styles.dividedSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <AppText
              variant="smallBold"
              color={isSelected ? 'primary' : 'text'}
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </AppText>
          </TouchTarget>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xs },
  dividedSegment: { borderLeftWidth: sizes.hairline, borderLeftColor: colors.outline },
  selectedSegment: { backgroundColor: colors.primaryContainer },
}))
