import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CATEGORY_COLORS } from '@/core/domain/category/category.defaults'
import { selectIconColor } from '@/shared/theme/contrast'
import { radii, spacing } from '@/shared/theme/tokens'
import { TouchTarget } from '../controls/TouchTarget'
import type { FieldProps } from '../form/field.props'
import { FieldRow } from '../form/FieldRow'
import { TextField } from '../form/TextField'
import { AppIcon } from '../text/AppIcon'

export function ColorField({ value, onChange, error }: FieldProps<string>): ReactNode {
  function changeHexText(text: string): void {
    const digits = text.replace(/[#\s]/g, '')
    onChange(text === '' ? '' : `#${digits}`)
  }

  return (
    <>
      <FieldRow label="Colour" hasUnderline={false}>
        <View style={styles.palette}>
          {Object.entries(CATEGORY_COLORS).map(([name, color]) => {
            const isSelected = color === value.toUpperCase()
            return (
              <TouchTarget
                key={name}
                role="radio"
                label={name}
                aria-checked={isSelected}
                onPress={() => onChange(color)}
                style={[styles.swatch, { backgroundColor: color }]}
              >
                {isSelected && (
                  <AppIcon name="check" size={24} customColor={selectIconColor(color)} />
                )}
              </TouchTarget>
            )
          })}
        </View>
      </FieldRow>
      <TextField
        label="Hex colour"
        autoCapitalize="characters"
        autoCorrect={false}
        value={value}
        onChange={changeHexText}
        error={error}
      />
    </>
  )
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 1, paddingTop: spacing.sm },
  swatch: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
})
