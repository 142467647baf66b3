import type { AppData } from '@/core/domain/data/data.model'
import { addMonths, getMonthOfDate, type LocalDate } from '@/core/domain/month/month'
import { buildDataset, type ItemSeed } from './buildDataset'

const ADJECTIVES = ['Blue', 'Café', 'Family', 'Folding', 'Office', 'Spare', 'Travel', 'Winter']
const PURCHASE_NOUNS = ['bike', 'chair', 'drill', 'jacket', 'kettle', 'lamp', 'monitor', 'tent']
const SUBSCRIPTION_NOUNS = ['club', 'cover', 'magazine', 'pass', 'plan']
const CATEGORY_NAMES = ['Tech', 'Home', 'Sport', 'Clothing', 'Transport', 'Entertainment', 'None']

interface LargeDatasetOptions {
  itemCount?: number
  /** The number of reviewed months of each item. The current month is unreviewed. */
  monthCount?: number
  seed?: number
}

/** A Lehmer generator of values from 0 up to 1. */
function createRandom(seed: number): () => number {
  const modulus = 2_147_483_647
  let state = seed
  return () => {
    state = (state * 48_271) % modulus
    return state / modulus
  }
}

export function buildLargeDataset(
  currentDate: LocalDate,
  { itemCount = 500, monthCount = 60, seed = 20_261_015 }: LargeDatasetOptions = {},
): AppData {
  const getRandom = createRandom(seed)
  const pickInteger = (min: number, max: number): number =>
    min + Math.floor(getRandom() * (max - min + 1))
  const pickWord = (words: readonly string[]): string =>
    words[pickInteger(0, words.length - 1)] ?? ''
  const startDate = `${addMonths(getMonthOfDate(currentDate), -monthCount)}-01`

  function createSeed(index: number): ItemSeed {
    const isSubscription = getRandom() < 0.3
    const usageRate = getRandom()
    return {
      name: `${pickWord(ADJECTIVES)} ${pickWord(isSubscription ? SUBSCRIPTION_NOUNS : PURCHASE_NOUNS)} ${index + 1}`,
      type: isSubscription ? 'subscription' : 'purchase',
      categoryName: pickWord(CATEGORY_NAMES),
      priceMinor: isSubscription ? pickInteger(3_00, 60_00) : pickInteger(20_00, 2000_00),
      billingIntervalMonths: isSubscription && getRandom() < 0.25 ? 12 : 1,
      targetMonthlyMinor: pickInteger(5_00, 60_00),
      startDate,
      getStatus(age) {
        if (age === 0) return null
        return getRandom() < usageRate ? 'used' : 'unused'
      },
    }
  }

  return buildDataset(
    Array.from({ length: itemCount }, (_, index) => createSeed(index)),
    currentDate,
  )
}
