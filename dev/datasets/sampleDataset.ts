import type { AppData } from '@/core/domain/data/data.model'
import { addMonths, getMonthOfDate, type LocalDate, type Month } from '@/core/domain/month/month'
import { buildDataset, type ItemSeed } from './buildDataset'

/** Reviews every past month, as used unless `isUnused` says otherwise. */
function reviewPastMonths(isUnused: (age: number) => boolean = () => false): ItemSeed['getStatus'] {
  return (age) => {
    if (age === 0) return null
    return isUnused(age) ? 'unused' : 'used'
  }
}

/** Twelve invented items that together show every feature, dated relative to `currentDate`. */
export function buildSampleDataset(currentDate: LocalDate): AppData {
  const getMonth = (age: number): Month => addMonths(getMonthOfDate(currentDate), -age)
  const getDate = (age: number): LocalDate => `${getMonth(age)}-09`

  const seeds: ItemSeed[] = [
    {
      name: 'Laptop',
      categoryName: 'Tech',
      priceMinor: 1899_00,
      targetMonthlyMinor: 40_00,
      startDate: getDate(35),
      getStatus: reviewPastMonths(),
    },
    {
      name: 'Gym',
      type: 'subscription',
      categoryName: 'Sport',
      priceMinor: 39_00,
      targetMonthlyMinor: 45_00,
      startDate: getDate(9),
      getStatus: reviewPastMonths((age) => age <= 3),
    },
    {
      name: 'Camera',
      categoryName: 'Tech',
      priceMinor: 900_00,
      targetMonthlyMinor: 30_00,
      startDate: getDate(19),
      getStatus: reviewPastMonths((age) => age <= 7),
    },
    {
      name: 'Winter coat',
      categoryName: 'Clothing',
      priceMinor: 280_00,
      targetMonthlyMinor: 20_00,
      startDate: currentDate,
      getStatus: () => null,
    },
    {
      name: 'Road bike',
      categoryName: 'Sport',
      priceMinor: 1200_00,
      targetMonthlyMinor: 50_00,
      startDate: getDate(23),
      getStatus: (age) => ([8, 9, 10, 20, 21, 22].includes(age) ? 'unused' : 'used'),
    },
    {
      name: 'Espresso machine',
      categoryName: 'Home',
      priceMinor: 649_00,
      targetMonthlyMinor: 25_00,
      startDate: getDate(30),
      note: 'Descale every three months.',
      extraCosts: [
        { id: 'pump-repair', month: getMonth(6), amountMinor: 85_00, label: 'New pump' },
      ],
      getStatus: () => 'used',
    },
    {
      name: 'Music streaming',
      type: 'subscription',
      categoryName: 'Entertainment',
      priceMinor: 9_99,
      targetMonthlyMinor: 14_00,
      startDate: getDate(47),
      billingChanges: [
        { kind: 'price', month: getMonth(23), priceMinor: 12_99, intervalMonths: 1 },
        { kind: 'price', month: getMonth(11), priceMinor: 17_99, intervalMonths: 1 },
      ],
      getStatus: () => 'used',
    },
    {
      name: 'Photo storage',
      type: 'subscription',
      categoryName: 'Tech',
      priceMinor: 89_90,
      billingIntervalMonths: 12,
      targetMonthlyMinor: 8_00,
      startDate: getDate(22),
      getStatus: reviewPastMonths(),
    },
    {
      name: 'Rail pass',
      type: 'subscription',
      categoryName: 'Transport',
      priceMinor: 58_00,
      targetMonthlyMinor: 65_00,
      startDate: getDate(11),
      billingChanges: [{ kind: 'pause', month: getMonth(2) }],
      getStatus: reviewPastMonths(),
    },
    {
      name: 'Tablet',
      categoryName: 'Tech',
      priceMinor: 900_00,
      targetMonthlyMinor: 25_00,
      startDate: getDate(33),
      disposal: { kind: 'sold', month: getMonth(10), proceedsMinor: 400_00 },
      getStatus: reviewPastMonths((age) => age <= 13),
    },
    {
      name: 'Weekend paper',
      type: 'subscription',
      priceMinor: 14_50,
      targetMonthlyMinor: 15_00,
      startDate: getDate(16),
      endDate: getDate(5),
      getStatus: reviewPastMonths((age) => age <= 8),
    },
    {
      name: 'Tent',
      categoryName: 'Sport',
      priceMinor: 320_00,
      targetMonthlyMinor: 20_00,
      startDate: getDate(50),
      archived: true,
      getStatus: reviewPastMonths((age) => age % 12 > 3),
    },
  ]
  return buildDataset(seeds, currentDate)
}
