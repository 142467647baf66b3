import type { ReactNode } from 'react'
import { View } from 'react-native'
// Inside a sheet on Android, only the gesture handler's scroll view receives horizontal drags.
import { ScrollView } from 'react-native-gesture-handler'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { radii, sizes, spacing } from '@/shared/theme/tokens'
import { TouchTarget } from '../controls/TouchTarget'
import type { FieldProps } from '../form/field.props'
import { FieldRow } from '../form/FieldRow'
import { AppIcon } from '../text/AppIcon'
import { CATEGORY_ICONS } from './category.icons'

const ROW_COUNT = 3

const ICON_ROWS = Array.from({ length: ROW_COUNT }, (_, rowIndex) =>
  CATEGORY_ICONS.filter((_icon, index) => index % ROW_COUNT === rowIndex),
)

export function IconField({ value, onChange }: FieldProps<string>): ReactNode {
  const styles = useStyles()
  return (
    <FieldRow label="Icon" hasUnderline={false}>
      <ScrollView
        horizontal
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View style={styles.grid}>
          {ICON_ROWS.map((icons, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {icons.map(([icon, label]) => (
                <TouchTarget
                  key={icon}
                  role="radio"
                  label={label}
                  aria-checked={icon === value}
                  onPress={() => onChange(icon)}
                  style={[styles.option, icon === value && styles.selectedOption]}
                >
                  <AppIcon
                    name={icon}
                    size={24}
                    color={icon === value ? 'primary' : 'secondaryText'}
                  />
                </TouchTarget>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </FieldRow>
  )
}

const useStyles = createThemedStyles((colors) => ({
  // Reaches the sheet's edges, where a cut-off column shows that the grid scrolls.
  scrollView: { marginHorizontal: -spacing.xl },
  grid: { gap: spacing.xs, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.xs },
  option: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.button },
  selectedOption: {
    borderWidth: sizes.hairline,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}))
