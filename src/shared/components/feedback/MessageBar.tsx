import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useOverlayStore } from '@/shared/store/stores'
import { radii, sizes } from '@/shared/theme/tokens'

/** Shows the current message in the layout flow, so its parent keeps it clear of buttons. */
export function MessageBar(): ReactNode {
  const message = useOverlayStore((state) => state.message)
  const hideMessage = useOverlayStore((state) => state.hideMessage)
  if (!message) return null

  return (
    <Snackbar
      key={message.id}
      visible
      action={message.action && { ...message.action, contentStyle: styles.action }}
      // The store times the message, because the bar remounts on each screen.
      duration={Infinity}
      onDismiss={hideMessage}
      // showMessage announces the text on both platforms; a live region would repeat it on Android.
      accessibilityLiveRegion="none"
      wrapperStyle={styles.wrapper}
      style={styles.bar}
    >
      {message.text}
    </Snackbar>
  )
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0 },
  bar: { borderRadius: radii.button },
  action: { minHeight: sizes.touchTarget },
})
