import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { MONTHS_PER_YEAR } from '@/core/domain/month/month'
import { IconAction } from '@/shared/components/controls/IconAction'
import type { FieldProps } from '@/shared/components/form/field.props'
import { fieldStyles } from '@/shared/components/form/field.styles'
import { FieldRow } from '@/shared/components/form/FieldRow'
import { AppText } from '@/shared/components/text/AppText'
import { formatCount } from '@/shared/format/phrases'

export function UsedMonthsStepper({ value, onChange }: FieldProps<number>): ReactNode {
  return (
    <FieldRow label="Expected use">
      <View style={[styles.row, fieldStyles.control]}>
        <AppText aria-live="polite" style={styles.value}>
          {formatCount(value, 'month')} a year
        </AppText>
        <IconAction
          icon="minus"
          label="One month fewer"
          disabled={value === 1}
          onPress={() => onChange(value - 1)}
        />
        <IconAction
          icon="plus"
          label="One month more"
          disabled={value === MONTHS_PER_YEAR}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </FieldRow>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
})
