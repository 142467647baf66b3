import { CATEGORY_COLORS, DEFAULT_CATEGORY_ICON } from '@/core/domain/category/category.defaults'
import { type CategoryFields, NO_CATEGORY_NAME } from '@/core/domain/category/category.schema'
import { type IconName, isIconName } from '../text/AppIcon'

interface CategoryAppearance extends CategoryFields {
  icon: IconName
}

/** `null` stands for items without a category. A backup can name an icon that the font lacks. */
export function getCategoryAppearance(category: CategoryFields | null): CategoryAppearance {
  if (!category) return { name: NO_CATEGORY_NAME, icon: 'tag-outline', color: CATEGORY_COLORS.grey }
  const icon = isIconName(category.icon) ? category.icon : DEFAULT_CATEGORY_ICON
  return { name: category.name, icon, color: category.color }
}
