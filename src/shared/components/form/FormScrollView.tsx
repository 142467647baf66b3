import { createContext, type ReactNode, useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller'
import { sizes, spacing } from '@/shared/theme/tokens'

// The focused input stays above the keyboard, the pinned buttons and its own error line.
const KEYBOARD_CLEARANCE = sizes.button + sizes.touchTarget + spacing.xxxl

/** The rows of the surrounding form that show an error. */
export const InvalidRowsContext = createContext<Set<View> | null>(null)

interface FormScrollViewProps {
  /** Each increase scrolls to the topmost field with an error. */
  submitCount?: number
  children: ReactNode
}

export function FormScrollView({ submitCount, children }: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null)
  const contentRef = useRef<View>(null)
  const [invalidRows] = useState(() => new Set<View>())

  useEffect(() => {
    const content = contentRef.current
    if (!content) return
    let topmostY = Infinity
    for (const row of invalidRows) {
      row.measureLayout(content, (_x, y) => {
        topmostY = Math.min(topmostY, y)
        scrollViewRef.current?.scrollTo({ y: topmostY })
      })
    }
  }, [invalidRows, submitCount])

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <InvalidRowsContext value={invalidRows}>{children}</InvalidRowsContext>
      </View>
    </KeyboardAwareScrollView>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})
