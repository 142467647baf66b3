import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Dialog, Portal } from 'react-native-paper'
import { useOverlayStore } from '@/shared/store/stores'
import { spacing } from '@/shared/theme/tokens'
import { TextButton } from '../controls/TextButton'
import { AppText } from '../text/AppText'

const MAX_WIDTH = 344
const MAX_HEIGHT_FRACTION = 0.8

/** Renders the app's one dialog. Its portal mounts last, so it covers an open sheet. */
export function DialogHost(): ReactNode {
  const dialog = useOverlayStore((state) => state.dialog)
  const { width, height } = useWindowDimensions()
  if (!dialog) return null

  const { title, message, choices = [], close } = dialog
  const dismissLabel = dialog.dismissLabel ?? (choices.length === 0 ? 'OK' : 'Cancel')
  // Not percentages: on iOS, Paper resolves them against the dialog's own size.
  const size = {
    width: Math.min(MAX_WIDTH, width - spacing.xxl),
    maxHeight: height * MAX_HEIGHT_FRACTION,
  }

  return (
    <Portal>
      <Dialog visible onDismiss={() => close(null)} style={[styles.dialog, size]}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText variant="section" role="heading">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
        </ScrollView>
        <View style={[styles.actions, choices.length > 1 ? styles.stacked : styles.inline]}>
          {choices.map(({ value, label, isDestructive }) => (
            <TextButton
              key={value}
              label={label}
              isDestructive={isDestructive}
              onPress={() => close(value)}
            />
          ))}
          <TextButton label={dismissLabel} onPress={() => close(null)} />
        </View>
      </Dialog>
    </Portal>
  )
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', marginHorizontal: 0, marginVertical: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  actions: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  inline: { flexDirection: 'row-reverse', flexWrap: 'wrap', columnGap: spacing.xl },
  stacked: { alignItems: 'flex-end' },
})
