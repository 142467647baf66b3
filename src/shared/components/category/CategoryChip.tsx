import type { ReactNode } from 'react'
import type { Category } from '@/core/domain/category/category.schema'
import { PillChip, type PillChipProps } from '../controls/PillChip'
import { getCategoryAppearance } from './category.appearance'

interface CategoryChipProps extends Pick<PillChipProps, 'role' | 'isSelected' | 'onPress'> {
  category: Category | null
}

export function CategoryChip({ category, ...chipProps }: CategoryChipProps): ReactNode {
  const { name, icon, color } = getCategoryAppearance(category)
  return (
    <PillChip
      {...chipProps}
      label={name}
      icon={category ? icon : undefined}
      iconColor={chipProps.isSelected ? undefined : color}
    />
  )
}
