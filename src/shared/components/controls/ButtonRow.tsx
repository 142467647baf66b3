import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/shared/theme/tokens'

/** Lays out buttons of equal width, two to a line. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const buttons = Children.toArray(children).filter(isValidElement)
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexDirection: 'row', flexGrow: 1, flexBasis: '40%' },
})
