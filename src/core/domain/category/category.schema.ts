import { z } from 'zod'
import { idSchema } from '../common/common.schema'

const MAX_NAME_LENGTH = 30

/** Shown for items without a category, so no category can take this name. */
export const NO_CATEGORY_NAME = 'None'

/** Two names are the same category when their keys are equal. */
export function getCategoryNameKey(name: string): string {
  return name.trim().normalize('NFKC').toLowerCase()
}

export const categoryFieldsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`)
    .refine(
      (name) => getCategoryNameKey(name) !== getCategoryNameKey(NO_CATEGORY_NAME),
      `“${NO_CATEGORY_NAME}” is kept for items without a category`,
    ),
  icon: z.string().min(1).max(64),
  color: z.string().regex(/^#[0-9a-f]{6}$/i, 'Enter six hex digits, such as #2C7A62'),
})

export const categorySchema = z.object({
  id: idSchema,
  ...categoryFieldsSchema.shape,
  sortOrder: z.int(),
})

export type Category = z.infer<typeof categorySchema>
export type CategoryFields = z.infer<typeof categoryFieldsSchema>
