import { type ReactNode, useContext, useEffect, useRef } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { sizes, spacing } from '@/shared/theme/tokens'
import { AppText } from '../text/AppText'
import { InvalidRowsContext } from './FormScrollView'

interface FieldRowProps {
  label: string
  error?: string
  align?: 'center'
  hasUnderline?: boolean
  children: ReactNode
}

/** An unboxed form row: the label, the input, and the error below it. */
export function FieldRow({
  label,
  error,
  align,
  hasUnderline = true,
  children,
}: FieldRowProps): ReactNode {
  const styles = useStyles()
  const rowRef = useRef<View>(null)
  const invalidRows = useContext(InvalidRowsContext)

  useEffect(() => {
    const row = rowRef.current
    if (error === undefined || !row) return
    AccessibilityInfo.announceForAccessibility(`${label}: ${error}`)
    invalidRows?.add(row)
    return () => {
      invalidRows?.delete(row)
    }
  }, [error, invalidRows, label])

  return (
    <View
      ref={rowRef}
      collapsable={false}
      style={[styles.row, hasUnderline && styles.underline, error !== undefined && styles.invalid]}
    >
      <AppText variant="label" color="secondaryText" align={align}>
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText variant="small" color="error" role="alert" align={align} style={styles.error}>
          {error}
        </AppText>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingTop: spacing.sm },
  underline: {
    paddingBottom: spacing.xs,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.hairline,
  },
  invalid: { borderBottomColor: colors.error },
  error: { paddingBottom: spacing.xs },
}))
