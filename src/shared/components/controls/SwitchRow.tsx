import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'
import { sizes, spacing } from '@/shared/theme/tokens'
import { AppIcon, type IconName } from '../text/AppIcon'
import { AppText } from '../text/AppText'
import { TouchTarget } from './TouchTarget'

interface SwitchRowProps {
  label: string
  value: boolean
  onChange: (value: boolean) => void
  icon?: IconName
}

/** The whole row is the control, because the switch alone is below the minimum touch target. */
export function SwitchRow({ label, value, onChange, icon }: SwitchRowProps): ReactNode {
  return (
    <TouchTarget
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {icon && <AppIcon name={icon} size={24} />}
      <AppText
        variant={icon ? 'body' : 'small'}
        color={icon ? 'text' : 'secondaryText'}
        style={styles.label}
      >
        {label}
      </AppText>
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} />
      </View>
    </TouchTarget>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.row },
  label: { flex: 1 },
  indicator: { pointerEvents: 'none' },
})
