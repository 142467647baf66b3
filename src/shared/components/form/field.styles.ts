import { StyleSheet } from 'react-native'
import { spacing } from '@/shared/theme/tokens'

export const fieldStyles = StyleSheet.create({
  // The control's touch target overlaps its label and the row's padding, which keeps rows compact.
  control: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
})
