import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ColorRole } from '@/shared/theme/colors'
import type { TextVariant } from '@/shared/theme/typography'
import { AppText } from './AppText'
import { useFittedFont } from './useFittedFont'

interface FittedTextProps {
  children: string
  variant: TextVariant
  color?: ColorRole
  align?: 'center'
}

/** A figure that shrinks to the available width instead of wrapping or truncating. */
export function FittedText({ children, variant, ...textProps }: FittedTextProps): ReactNode {
  const { fontSize, lineHeight, onLayout } = useFittedFont(children, variant)
  return (
    <View style={styles.container} onLayout={onLayout}>
      <AppText
        variant={variant}
        allowFontScaling={false}
        style={{ fontSize, lineHeight }}
        {...textProps}
      >
        {children}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
})
