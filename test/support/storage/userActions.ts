import { serializeBackup } from '@/core/domain/backup/backup.mapper'
import { parseBackup } from '@/core/domain/backup/backup.parser'
import type { ReviewChange } from '@/core/domain/review/review.change'
import { eraseAllData, restoreBackup } from '@/core/services/backup.service'
import { deleteCategory, reorderCategories, saveCategory } from '@/core/services/category.service'
import { importCsvItems } from '@/core/services/csv.service'
import { createItem, deleteItem, updateItem } from '@/core/services/item.service'
import {
  cycleReviewStatus,
  saveReview,
  saveReviewBatch,
  undoReviewChange,
} from '@/core/services/review.service'
import type { ServiceContext } from '@/core/services/service.context'
import { updateSettings } from '@/core/services/settings.service'
import {
  buildBadge,
  buildCategory,
  buildData,
  buildHistory,
  buildItem,
  buildPause,
  buildReviews,
  buildSubscription,
  TIMESTAMP,
} from '../builders'
import { planCsv } from '../csv'
import { unwrapResult } from '../results'

export type UserAction = (context: ServiceContext) => Promise<unknown>

// The note and the gym's history are long enough to be files on iOS; the other values are inline.
const bike = buildItem({ categoryId: 'sport', note: 'n'.repeat(500) })
const gym = buildSubscription({ categoryId: 'sport' })

export const SEED_DATA = buildData({
  items: [bike, gym],
  reviews: [
    ...buildHistory(bike, ['unused', '2026-07'], ['used', '2026-08', '2026-09']),
    ...buildReviews(gym, 'used', '2026-01', '2026-10'),
  ],
  categories: [buildCategory('Sport', 0), buildCategory('Home', 1)],
  badges: [buildBadge(gym, 'streak_3', '2026-03')],
})

const backup = unwrapResult(
  parseBackup(
    serializeBackup(
      buildData({
        items: [buildItem(), buildItem({ name: 'Tent' })],
        reviews: buildReviews(bike, 'unused', '2026-01', '2026-10'),
      }),
      TIMESTAMP,
    ),
  ),
)

/** The change that would have created the gym's newest review. */
function buildLastChange({ repository }: ServiceContext): ReviewChange {
  const transitions = repository
    .listReviews(gym.id)
    .slice(-1)
    .map((review) => ({ ...review, before: null, after: review }))
  return { items: [], transitions, awardedBadges: repository.exportAll().badges }
}

/** One entry for each kind of write that a user can cause. */
export const USER_ACTIONS: Record<string, UserAction> = {
  createItem: (context) =>
    createItem(
      context,
      buildItem({ name: 'Tent' }),
      buildReviews(bike, 'used', '2026-01', '2026-09'),
    ),
  'updateItem with a later start': (context) =>
    updateItem(context, gym.id, { startDate: '2026-09-01' }),
  'updateItem with a pause': (context) =>
    updateItem(context, gym.id, { billingChanges: [buildPause('2026-10')] }),
  'updateItem with archived': (context) => updateItem(context, bike.id, { archived: true }),
  deleteItem: (context) => deleteItem(context, gym.id),
  saveReview: (context) =>
    saveReview(context, { itemId: bike.id, month: '2026-10', status: 'used' }),
  cycleReviewStatus: (context) =>
    cycleReviewStatus(context, { itemId: bike.id, month: '2026-07' }, null),
  saveReviewBatch: (context) =>
    saveReviewBatch(context, [
      ...buildReviews(bike, 'used', '2026-01', '2026-10'),
      ...buildReviews(gym, 'unused', '2026-09'),
    ]),
  undoReviewChange: (context) => undoReviewChange(context, buildLastChange(context)),
  saveCategory: (context) => saveCategory(context, null, buildCategory('Books')),
  reorderCategories: (context) => reorderCategories(context, ['home', 'sport']),
  deleteCategory: (context) => deleteCategory(context, 'sport'),
  updateSettings: (context) => updateSettings(context, { theme: 'dark' }),
  importCsvItems: (context) =>
    importCsvItems(context, planCsv('Name,Price,Category\nLamp,20,Lighting\nDesk,90,').items),
  restoreBackup: (context) => restoreBackup(context, backup),
  eraseAllData,
}
