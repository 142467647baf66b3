import BottomSheet from '@gorhom/bottom-sheet'
import { type ReactNode, useEffect, useState } from 'react'
import { Keyboard, StyleSheet } from 'react-native'
import { Portal } from 'react-native-paper'
import Animated, { FadeOut } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useBackButton } from '@/shared/hooks/useBackButton'
import { useConfirmDiscard } from '@/shared/hooks/useConfirm'
import { useLayoutWidth } from '@/shared/hooks/useLayoutWidth'
import { useOverlayStore } from '@/shared/store/stores'
import { durations, sizes, spacing } from '@/shared/theme/tokens'
import { SheetContext } from './sheet.context'
import { SheetBackdrop } from './SheetBackdrop'
import { SheetBackground, SheetHandle } from './SheetChrome'
import { SheetContent } from './SheetContent'
import { SheetFooter } from './SheetFooter'

const ANIMATION_CONFIG = { duration: durations.sheet }
const EXIT_ANIMATION = FadeOut.duration(durations.fade)

interface AppSheetProps {
  title: string
  /** A text button beside the title. */
  action?: ReactNode
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode
  /** Makes every way of closing the sheet ask first. */
  hasUnsavedInput?: boolean
  children: ReactNode
  onClose: () => void
}

/** A bottom sheet that is open for as long as it is mounted, so each opening starts fresh. */
export function AppSheet({
  title,
  action,
  footer,
  hasUnsavedInput = false,
  children,
  onClose,
}: AppSheetProps): ReactNode {
  const insets = useSafeAreaInsets()
  const { width, onLayout } = useLayoutWidth()
  const registerSheet = useOverlayStore((state) => state.registerSheet)
  const hasOpenDialog = useOverlayStore((state) => state.dialog !== null)
  const confirmDiscard = useConfirmDiscard()
  const [footerHeight, setFooterHeight] = useState(0)
  const marginHorizontal = Math.max(0, (width - sizes.maxContentWidth) / 2)

  async function closeIfConfirmed(): Promise<void> {
    if (await confirmDiscard()) onClose()
  }

  const requestGuardedClose = hasUnsavedInput ? () => void closeIfConfirmed() : undefined
  const requestClose = requestGuardedClose ?? onClose

  useBackButton(!hasOpenDialog, requestClose)
  useEffect(() => {
    Keyboard.dismiss()
    return registerSheet()
  }, [registerSheet])

  return (
    <Portal>
      <SheetContext value={{ footer, setFooterHeight, requestGuardedClose }}>
        <Animated.View
          exiting={EXIT_ANIMATION}
          aria-hidden={hasOpenDialog}
          onAccessibilityEscape={requestClose}
          onLayout={onLayout}
          style={StyleSheet.absoluteFill}
        >
          <BottomSheet
            // As one accessible element, the sheet would hide its content from VoiceOver.
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            enablePanDownToClose={!hasUnsavedInput}
            keyboardBlurBehavior="restore"
            topInset={insets.top + spacing.sm}
            animationConfigs={ANIMATION_CONFIG}
            backdropComponent={SheetBackdrop}
            footerComponent={SheetFooter}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            style={{ marginHorizontal }}
            onClose={onClose}
          >
            <SheetContent
              title={title}
              action={action}
              footerHeight={footerHeight}
              onClose={requestClose}
            >
              {children}
            </SheetContent>
          </BottomSheet>
        </Animated.View>
      </SheetContext>
    </Portal>
  )
}
