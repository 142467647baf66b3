import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SplitRow } from '@/shared/components/layout/SplitRow'
import { AppIcon, type IconName } from '@/shared/components/text/AppIcon'
import { AppText } from '@/shared/components/text/AppText'
import type { ColorRole } from '@/shared/theme/colors'
import { spacing } from '@/shared/theme/tokens'

interface LegendRowProps {
  icon?: IconName
  color: ColorRole
  label: string
  value: string
}

export function LegendRow({ icon = 'circle', color, label, value }: LegendRowProps): ReactNode {
  return (
    <SplitRow accessible aria-label={`${label}: ${value}`}>
      <View style={styles.label}>
        <AppIcon name={icon} size={16} color={color} />
        <AppText variant="small">{label}</AppText>
      </View>
      <AppText variant="smallBold">{value}</AppText>
    </SplitRow>
  )
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
})
