import { groupByItemId } from '../common/collection'
import { type AppData, getItemReviews } from '../data/data.model'
import { type Backup, BACKUP_FORMAT, BACKUP_FORMAT_VERSION } from './backup.schema'

export function serializeBackup(data: AppData, exportedAt: string): string {
  const backup: Backup = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt,
    items: [...data.items],
    reviews: data.items.flatMap((item) => getItemReviews(data, item.id)),
    categories: [...data.categories],
    badges: [...data.badges],
    settings: data.settings,
  }
  return JSON.stringify(backup)
}

export function toAppData({ items, reviews, categories, badges, settings }: Backup): AppData {
  return {
    items,
    reviewsByItemId: groupByItemId(reviews),
    categories: [...categories].sort((first, second) => first.sortOrder - second.sortOrder),
    badges,
    settings,
  }
}
