import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { lightColors } from '@/shared/theme/colors'
import { radii, spacing } from '@/shared/theme/tokens'
import { fontFamilies } from '@/shared/theme/typography'

// Up to this width, the window itself stands for a phone or a tablet.
const MAX_DEVICE_WIDTH = 900

const LINKS = [
  { href: '/', label: 'My data (kept across reloads)' },
  { href: '/?dataset=empty', label: 'Empty' },
  { href: '/?dataset=sample', label: 'Sample: 12 items' },
  { href: '/?dataset=large', label: 'Large: 500 items × 60 months' },
]

const LINK_STYLE = { color: lightColors.primary, font: `15px ${fontFamilies.bold}, sans-serif` }

export function PreviewFrame({ children }: PropsWithChildren): ReactNode {
  const isWide = useWindowDimensions().width > MAX_DEVICE_WIDTH

  return (
    <View style={[styles.fill, isWide && styles.page]}>
      <View style={isWide ? styles.phone : styles.fill}>{children}</View>
      {isWide && (
        <View role="navigation" aria-label="Preview data sets" style={styles.links}>
          {LINKS.map(({ href, label }) => (
            <a key={href} href={href} style={LINK_STYLE}>
              {label}
            </a>
          ))}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  page: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxxl,
    padding: spacing.lg,
    backgroundColor: lightColors.hairline,
  },
  phone: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  links: { gap: spacing.lg },
})
