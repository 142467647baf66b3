import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCategory } from '@/shared/hooks/useCategory'
import { spacing } from '@/shared/theme/tokens'
import { CategoryAvatar } from '../category/CategoryAvatar'
import { AppText } from '../text/AppText'

interface ItemRowProps {
  categoryId: string | null
  title: string
  detail: string
  /** The trailing control or icon. */
  children?: ReactNode
}

export function ItemRow({ categoryId, title, detail, children }: ItemRowProps): ReactNode {
  const category = useCategory(categoryId)
  return (
    <View style={styles.row}>
      <CategoryAvatar category={category} />
      <View style={styles.texts}>
        <AppText variant="bodyBold" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="label" color="secondaryText">
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
})
