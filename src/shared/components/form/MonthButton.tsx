import type { ReactNode } from 'react'
import type { Month } from '@/core/domain/month/month'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { radii, sizes } from '@/shared/theme/tokens'
import { TouchTarget } from '../controls/TouchTarget'
import { AppText } from '../text/AppText'

interface MonthButtonProps {
  month: Month
  label: string
  role: 'radio' | 'checkbox'
  isSelected: boolean
  disabled?: boolean
  onPress: () => void
}

export function MonthButton({ month, isSelected, ...targetProps }: MonthButtonProps): ReactNode {
  const styles = useStyles()
  const { formatShortMonthName } = useFormatter()

  return (
    <TouchTarget
      {...targetProps}
      aria-checked={isSelected}
      style={[styles.button, isSelected && styles.selectedButton]}
    >
      <AppText
        variant={isSelected ? 'smallBold' : 'small'}
        color={isSelected ? 'primary' : 'text'}
        numberOfLines={1}
      >
        {formatShortMonthName(month)}
      </AppText>
    </TouchTarget>
  )
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cell,
    backgroundColor: colors.surfaceVariant,
  },
  selectedButton: {
    borderWidth: sizes.hairline,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}))
