import {
  calculateCategoryTotals,
  calculateGoalStatistics,
  calculateOverview,
} from '@/core/domain/statistics/statistics.overview'
import { buildItem, buildSummary } from '@test/support/builders'

const buildUsedOnce = (priceMinor: number) =>
  buildSummary(buildItem({ priceMinor }), ['used', '2026-01'])
const neverUsed = buildSummary(buildItem({ priceMinor: 40_00 }))

describe('calculateOverview', () => {
  it('averages the total over all items', () => {
    expect(
      calculateOverview([buildUsedOnce(50_00), buildUsedOnce(10_00), neverUsed]),
    ).toMatchObject({ totalPaidMinor: 100_00, averagePerItemMinor: 33_33 })
  })

  it('averages the monthly cost over items with a used month', () => {
    expect(
      calculateOverview([buildUsedOnce(50_00), buildUsedOnce(10_00), neverUsed])
        .averageMonthlyMinor,
    ).toBe(30_00)
  })

  it('returns null averages without items', () => {
    expect(calculateOverview([])).toMatchObject({
      averagePerItemMinor: null,
      averageMonthlyMinor: null,
    })
  })

  it('reports proceeds without subtracting them from the total', () => {
    const sold = buildSummary(
      buildItem({ disposal: { kind: 'sold', month: '2026-05', proceedsMinor: 400_00 } }),
    )

    expect(calculateOverview([sold])).toMatchObject({
      totalPaidMinor: 1200_00,
      recoveredMinor: 400_00,
    })
  })
})

describe('calculateGoalStatistics', () => {
  it('leaves items without a used month out of the rate', () => {
    const summaries = [
      buildUsedOnce(10_00),
      buildUsedOnce(50_00),
      buildUsedOnce(50_01),
      neverUsed,
      neverUsed,
    ]

    expect(calculateGoalStatistics(summaries)).toEqual({
      reachedCount: 2,
      notReachedCount: 1,
      notUsedCount: 2,
      reachedRate: 2 / 3,
    })
  })

  it('returns a null rate when no item has a used month', () => {
    expect(calculateGoalStatistics([neverUsed]).reachedRate).toBeNull()
  })
})

describe('calculateCategoryTotals', () => {
  it('totals each category and the items without one, largest first', () => {
    const sportItem = buildSummary(buildItem({ categoryId: 'sport', priceMinor: 30_00 }))

    expect(calculateCategoryTotals([neverUsed, sportItem, sportItem])).toEqual([
      { categoryId: 'sport', totalPaidMinor: 60_00 },
      { categoryId: null, totalPaidMinor: 40_00 },
    ])
  })
})
