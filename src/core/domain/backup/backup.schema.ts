import { z } from 'zod'
import { badgeSchema } from '../badge/badge.schema'
import { categorySchema } from '../category/category.schema'
import { timestampSchema } from '../common/common.schema'
import { itemSchema } from '../item/item.schema'
import { monthReviewSchema } from '../review/review.schema'
import { settingsSchema } from '../settings/settings.schema'

export const BACKUP_FORMAT = 'wellused-backup'
export const BACKUP_FORMAT_VERSION = 1

/** The part of a backup that is the same in every format version. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.int().positive(),
})

export const backupSchema = backupHeaderSchema.extend({
  exportedAt: timestampSchema,
  items: z.array(itemSchema),
  reviews: z.array(monthReviewSchema),
  categories: z.array(categorySchema),
  badges: z.array(badgeSchema),
  settings: settingsSchema,
})

export type Backup = z.infer<typeof backupSchema>
