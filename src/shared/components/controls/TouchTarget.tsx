import type { ReactNode } from 'react'
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { sizes } from '@/shared/theme/tokens'

interface TouchTargetProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader announces instead of the children. */
  label: string
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a role, a label, the minimum size and visible press feedback. */
export function TouchTarget({
  label,
  role = 'button',
  style,
  ...pressableProps
}: TouchTargetProps): ReactNode {
  const isMotionReduced = useReducedMotion()
  const pressedStyle = isMotionReduced ? styles.dimmed : [styles.dimmed, styles.scaled]

  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  )
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.96 }] },
  disabled: { opacity: 0.4 },
})
