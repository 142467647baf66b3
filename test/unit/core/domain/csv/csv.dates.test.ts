import { planCsv, readCsvItems } from '@test/support/csv'

const buildFile = (...dates: string[]) =>
  ['Name;Price;Date', ...dates.map((date) => `Bike;100;${date}`)].join('\n')

it.each([
  ['2024-11-29T23:30:00Z', '2025-03-04 08:00'],
  ['2024/11/29', '2025/3/4'],
  ['20241129', '20250304'],
  ['29.11.2024', '4.3.2025'],
  ['29/11/2024', '04/03/2025'],
  ['11/29/2024', '03/04/2025'],
  ['11/29/24', '3/4/25'],
  ['29 November 2024', '4th Mar 2025'],
  ['November 29, 2024', 'Mar. 4 2025'],
  ['29-Nov-24', '04-Mar-25'],
])('reads %s and %s like ISO dates', (firstDate, secondDate) => {
  expect(readCsvItems(buildFile(firstDate, secondDate)).map(({ startDate }) => startDate)).toEqual([
    '2024-11-29',
    '2025-03-04',
  ])
})

it.each(['2024-09', '09/2024', '9.2024', 'September 2024', 'Sept 2024', 'Sep-24'])(
  'starts the month-only date %s on its first day',
  (date) => {
    expect(readCsvItems(buildFile(date))).toMatchObject([{ startDate: '2024-09-01' }])
  },
)

it('ends a month-only end date on its last day', () => {
  expect(readCsvItems('Name,Fee,Start,End\nGym,30,2026-02-10,2026-02')).toMatchObject([
    { endDate: '2026-02-28' },
  ])
})

it.each([
  ['no day is above 12', ['03/04/2025', '05/06/2025']],
  ['the rows disagree', ['13/04/2025', '04/13/2025']],
])('asks for the order when %s', (_title, dates) => {
  expect(planCsv(buildFile(...dates)).openQuestion).toBe(
    'Some dates can be read in two ways. Choose the right one below.',
  )
})

it.each([
  ['dayFirst', '2025-04-03'],
  ['monthFirst', '2025-03-04'],
] as const)('applies the answer %s', (order, startDate) => {
  expect(readCsvItems(buildFile('03/04/2025'), { dateOrders: { startDate: order } })).toMatchObject(
    [{ startDate }],
  )
})

it.each([
  ['1899-12-30', 'Start date “1899-12-30”: The year 1899 is not plausible'],
  ['2204-01-01', 'Start date “2204-01-01”: The year 2204 is not plausible'],
  ['2025-02-30', 'Start date “2025-02-30”: There is no such date'],
  ['45623', 'Start date “45623”: Write the date like 2024-03-31'],
  ['2026-10-16', 'Its start date is in the future'],
])('skips a row that starts on %s', (date, reason) => {
  expect(planCsv(buildFile(date)).skippedRows).toMatchObject([{ reason }])
})
