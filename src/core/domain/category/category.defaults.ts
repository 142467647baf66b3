import type { IdGenerator } from '../device/device.types'
import type { Category, CategoryFields } from './category.schema'

export const CATEGORY_COLORS = {
  green: '#2C7A62',
  orange: '#A8622A',
  blue: '#3A6EA5',
  purple: '#8156A7',
  pink: '#B04E6C',
  grey: '#5B6B78',
  olive: '#7A7A22',
} as const

export const DEFAULT_CATEGORY_ICON = 'tag'

const DEFAULT_CATEGORY_FIELDS: readonly CategoryFields[] = [
  { name: 'Tech', icon: 'laptop', color: CATEGORY_COLORS.blue },
  { name: 'Home', icon: 'home-variant', color: CATEGORY_COLORS.orange },
  { name: 'Sport', icon: 'bike', color: CATEGORY_COLORS.green },
  { name: 'Clothing', icon: 'tshirt-crew', color: CATEGORY_COLORS.pink },
  { name: 'Transport', icon: 'car', color: CATEGORY_COLORS.grey },
  { name: 'Entertainment', icon: 'music', color: CATEGORY_COLORS.purple },
]

export function createDefaultCategories(generateId: IdGenerator): Category[] {
  return DEFAULT_CATEGORY_FIELDS.map((fields, sortOrder) => ({
    id: generateId(),
    ...fields,
    sortOrder,
  }))
}

/** The fields of a new category. Successive categories take successive palette colours. */
export function suggestCategoryFields(name: string, existingCount: number): CategoryFields {
  const colors = Object.values(CATEGORY_COLORS)
  const color = colors[existingCount % colors.length] ?? CATEGORY_COLORS.grey
  return { name, icon: DEFAULT_CATEGORY_ICON, color }
}
