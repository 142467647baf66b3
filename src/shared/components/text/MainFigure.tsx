import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/shared/theme/tokens'
import { TouchTarget } from '../controls/TouchTarget'
import { AppIcon } from './AppIcon'
import { AppText } from './AppText'
import { FittedText } from './FittedText'

interface MainFigureProps {
  label: string
  value: string
  /** Makes the figure a button that opens its explanation. */
  onExplain?: () => void
}

export function MainFigure({ label, value, onExplain }: MainFigureProps): ReactNode {
  const accessibilityLabel = `${label}: ${value}`
  const content = (
    <>
      <View style={styles.caption}>
        <AppText variant="label" color="secondaryText" align="center">
          {label}
        </AppText>
        {onExplain && <AppIcon name="information-outline" size={16} />}
      </View>
      <FittedText variant="figure" align="center">
        {value}
      </FittedText>
    </>
  )

  if (!onExplain) {
    return (
      <View accessible aria-label={accessibilityLabel}>
        {content}
      </View>
    )
  }
  return (
    <TouchTarget
      label={accessibilityLabel}
      accessibilityHint="Shows how it is worked out"
      onPress={onExplain}
    >
      {content}
    </TouchTarget>
  )
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
})
