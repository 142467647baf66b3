import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { CategoryFields } from '@/core/domain/category/category.schema'
import { selectIconColor } from '@/shared/theme/contrast'
import { AppIcon } from '../text/AppIcon'
import { getCategoryAppearance } from './category.appearance'

interface CategoryAvatarProps {
  category: CategoryFields | null
  size?: number
}

export function CategoryAvatar({ category, size = 40 }: CategoryAvatarProps): ReactNode {
  const { icon, color } = getCategoryAppearance(category)
  const tileStyle = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: color }

  return (
    <View style={[styles.tile, tileStyle]}>
      <AppIcon name={icon} size={Math.round(size * 0.56)} customColor={selectIconColor(color)} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
})
