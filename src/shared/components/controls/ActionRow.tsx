import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { sizes, spacing } from '@/shared/theme/tokens'
import { SplitRow } from '../layout/SplitRow'
import { AppIcon, type IconName } from '../text/AppIcon'
import { AppText } from '../text/AppText'
import { TouchTarget } from './TouchTarget'

interface ActionRowProps {
  icon: IconName
  label: string
  value?: string
  isDestructive?: boolean
  onPress: () => void
}

/** A row of a `RowGroup`. */
export function ActionRow({
  icon,
  label,
  value,
  isDestructive,
  onPress,
}: ActionRowProps): ReactNode {
  return (
    <TouchTarget
      label={value === undefined ? label : `${label}: ${value}`}
      onPress={() => onPress()}
      style={styles.row}
    >
      <AppIcon name={icon} size={24} color={isDestructive ? 'error' : 'secondaryText'} />
      <SplitRow style={styles.texts}>
        <AppText color={isDestructive ? 'error' : 'text'}>{label}</AppText>
        {value !== undefined && (
          <AppText variant="small" color="secondaryText">
            {value}
          </AppText>
        )}
      </SplitRow>
    </TouchTarget>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.row },
  texts: { flex: 1, paddingVertical: spacing.sm },
})
