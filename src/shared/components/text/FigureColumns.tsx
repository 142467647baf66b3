import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { ColorRole } from '@/shared/theme/colors'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { sizes, spacing } from '@/shared/theme/tokens'
import { AppText } from './AppText'
import { FittedText } from './FittedText'

interface Figure {
  label: string
  value: string
  color?: ColorRole
}

/** The smaller figures below a main figure. */
export function FigureColumns({ figures }: { figures: readonly Figure[] }): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.column, index > 0 && styles.dividedColumn]}
        >
          <AppText variant="label" color="secondaryText" align="center" maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
          <FittedText variant="statistic" color={color} align="center">
            {value}
          </FittedText>
        </View>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'space-between', gap: 2, paddingHorizontal: spacing.xs },
  dividedColumn: { borderLeftWidth: sizes.hairline, borderLeftColor: colors.hairline },
}))
