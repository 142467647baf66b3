import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet'
import { type ReactNode, useEffect, useRef } from 'react'
import { Keyboard, TextInput, View } from 'react-native'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { sizes, spacing } from '@/shared/theme/tokens'
import { IconAction } from '../controls/IconAction'
import { SplitRow } from '../layout/SplitRow'
import { AppText } from '../text/AppText'

interface SheetContentProps {
  title: string
  action: ReactNode
  /** The footer overlays the content, which keeps this much space free at its end. */
  footerHeight: number
  children: ReactNode
  onClose: () => void
}

export function SheetContent({
  title,
  action,
  footerHeight,
  children,
  onClose,
}: SheetContentProps): ReactNode {
  const styles = useStyles()
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null)
  const contentRef = useRef<View>(null)

  // A tall sheet shrinks for the keyboard, but does not scroll to the focused input.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput() as View | null
      if (!input || !contentRef.current) return
      input.measureLayout(contentRef.current, (_x, y) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - spacing.xl) })
      })
    })
    return () => subscription.remove()
  }, [])

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      stickyHeaderIndices={[0]}
      keyboardShouldPersistTaps="handled"
    >
      {/* React Native moves a sticky child's style to a wrapper, so the row is one level down. */}
      <View>
        <View style={styles.header}>
          <SplitRow style={styles.heading}>
            <AppText variant="section" role="heading">
              {title}
            </AppText>
            {action}
          </SplitRow>
          <IconAction icon="close" label="Close" onPress={onClose} />
        </View>
      </View>
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: footerHeight + spacing.sm }]}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  )
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    backgroundColor: colors.surface,
  },
  heading: { flex: 1, minHeight: sizes.touchTarget },
  content: { gap: spacing.xs, paddingHorizontal: spacing.xl },
}))
