import { buildItem, buildPriceChange, buildSubscription } from '@test/support/builders'
import { planCsv, readCsvItems } from '@test/support/csv'
import { readFixture } from '@test/support/fixtures'

describe('defaults', () => {
  it('make a row a purchase in this month with a target of three years', () => {
    expect(readCsvItems('Name,Price\nBike,1800')).toMatchObject([
      { type: 'purchase', startDate: '2026-10-01', targetMonthlyMinor: 50_00 },
    ])
  })

  it('make the monthly fee the target of a subscription', () => {
    expect(readCsvItems('Name,Price,Cycle\nCloud,120,yearly')).toMatchObject([
      { targetMonthlyMinor: 10_00 },
    ])
  })

  it('start an ended subscription in its end month', () => {
    expect(readCsvItems('Name,Monthly fee,End date\nGym,30,2026-04-20')).toMatchObject([
      { startDate: '2026-04-01' },
    ])
  })

  it('take the billing interval from the price header', () => {
    expect(readCsvItems('Name,Price (per year)\nCloud,120')).toMatchObject([
      { type: 'subscription', billingIntervalMonths: 12 },
    ])
  })
})

describe('columns', () => {
  it('are matched in priority order', () => {
    expect(readCsvItems('Item,Cost,Price\nCoat,cheap,25')).toMatchObject([{ priceMinor: 25_00 }])
  })

  it.each([
    ['Brand,Price\nAcme,5', 'No name column was found. Choose it under Columns.'],
    ['Name,Colour\nBike,red', 'No price column was found. Choose it under Columns.'],
  ])('that are missing from %j are named', (text, expectedQuestion) => {
    expect(planCsv(text).openQuestion).toBe(expectedQuestion)
  })
})

describe('billing intervals', () => {
  it.each([
    ['Quarterly', 12_00, 3],
    ['Every 2 Years', 12_00, 24],
    ['6', 12_00, 6],
    ['per month', 12_00, 1],
    ['Weekly', 52_00, 1],
    ['Every 2 Weeks', 26_00, 1],
    ['Daily', 365_00, 1],
  ])('turn 12.00 %s into %i every %i months', (cycle, priceMinor, billingIntervalMonths) => {
    expect(readCsvItems(`Name,Price,Cycle\nBox,12,${cycle}`)).toMatchObject([
      { priceMinor, billingIntervalMonths },
    ])
  })
})

describe('amounts', () => {
  it("follow the column's decimal separator instead of the locale's", () => {
    expect(readCsvItems('Name;Price\nBike;1.200\nLamp;19,99')).toMatchObject([
      { priceMinor: 1200_00 },
      { priceMinor: 19_99 },
    ])
  })

  it('with three decimals are not read as thousands', () => {
    expect(planCsv('Name;Price\nFuel;1,659\nLamp;19,99').skippedRows).toMatchObject([
      { reason: 'Price “1,659”: Use at most two decimals' },
    ])
  })
})

describe('skipped rows', () => {
  it.each([
    ['Name,Price\n,5', 'It has no name'],
    ['Name,Price\nBike,', 'It has no price'],
    ['Name,Price\nBike,0', 'It has no price'],
    ['Name,Price\nBike,-5', 'Price “-5”: The amount cannot be negative'],
    ['Name,Price\nBike,10000000.01', 'Price “10000000.01”: The amount can be at most 10 million'],
    [`Name,Price\n${'a'.repeat(61)},5`, 'Name: Use at most 60 characters'],
    [`Name,Price,Note\nBike,5,${'a'.repeat(501)}`, 'Note: Use at most 500 characters'],
    [`Name,Price,Category\nBike,5,${'a'.repeat(31)}`, 'Category: Use at most 30 characters'],
    [
      'Name,Price,Cycle\nBox,5,biweekly',
      'Billing interval “biweekly”: Write it like Monthly, Yearly or Every 3 months',
    ],
    ['Name,Price,Archived\nBike,5,maybe', 'Archived “maybe”: Write Yes or No'],
    ['Name,Price\nGrand total:,5', 'It is a total'],
  ])('state the reason for %j', (text, reason) => {
    expect(planCsv(text).skippedRows).toMatchObject([{ rowNumber: 2, reason }])
  })

  it.each([
    ['a stored item', 'Name,Price\nROAD BIKE,1200', buildItem()],
    [
      'the changed price of a stored item',
      'Name,Fee\nGym,35',
      buildSubscription({ billingChanges: [buildPriceChange('2026-05', 35_00)] }),
    ],
  ])('include the name, type and price of %s', (_title, text, storedItem) => {
    expect(planCsv(text, {}, [storedItem]).skippedRows).toMatchObject([
      { reason: 'You already have this item' },
    ])
  })

  it.each([
    ['equal rows within the file', 'Name,Price\nSocks,5\nSocks,5'],
    ['a name that starts with "Total"', 'Name,Price\nTotal Gym,500'],
  ])('exclude %s', (_title, text) => {
    expect(planCsv(text).skippedRows).toEqual([])
  })
})

describe('exports of other apps', () => {
  it('reads Wallos without manual matching', () => {
    expect(readCsvItems(readFixture('wallos-export.csv'))).toMatchObject([
      {
        name: 'Film club',
        priceMinor: 9_90,
        billingIntervalMonths: 1,
        categoryName: 'Entertainment',
        note: 'Family plan',
      },
      { name: 'Password vault', priceMinor: 36_00, billingIntervalMonths: 12 },
      { name: 'Water filter', priceMinor: 24_50, billingIntervalMonths: 3, categoryName: null },
      { name: 'Vegetable box', priceMinor: 65_00, billingIntervalMonths: 1 },
      { name: 'Map licence', type: 'purchase', priceMinor: 30_00 },
      { name: 'Puzzle app', startDate: '2026-04-01', endDate: '2026-04-20', archived: true },
    ])
  })

  it('reads Homebox without manual matching', () => {
    expect(readCsvItems(readFixture('homebox-export.csv'))).toMatchObject([
      {
        name: 'Hedge trimmer',
        priceMinor: 129_50,
        startDate: '2024-04-06',
        categoryName: 'Tools',
        note: 'Spare battery in the drawer',
        disposal: null,
      },
      {
        name: 'Old monitor',
        archived: true,
        disposal: { kind: 'sold', month: '2025-08', proceedsMinor: 60_00 },
      },
      { name: 'Stand mixer', startDate: '2026-10-01', categoryName: null },
    ])
  })
})
