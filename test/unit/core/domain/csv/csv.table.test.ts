import { parseCsvTable } from '@/core/domain/csv/csv.table'
import { planCsv, readCsvItems } from '@test/support/csv'

const cleanText = 'Name,Price,Start date\nBike,1200.50,2024-11-29\nLamp,19.99,2025-03-04\n'

it('reads the clean file', () => {
  expect(readCsvItems(cleanText)).toMatchObject([
    { name: 'Bike', priceMinor: 1200_50, startDate: '2024-11-29' },
    { name: 'Lamp', priceMinor: 19_99, startDate: '2025-03-04' },
  ])
})

it.each([
  ['semicolons', cleanText.replaceAll(',', ';')],
  ['tabs', cleanText.replaceAll(',', '\t')],
  ['decimal commas', cleanText.replaceAll(',', ';').replaceAll('.', ',')],
  ['spaces around cells', cleanText.replaceAll(',', ' , ')],
  ['a byte order mark', `\ufeff${cleanText}`],
  ['CRLF', cleanText.replaceAll('\n', '\r\n')],
  ['CR', cleanText.replaceAll('\n', '\r')],
  ['mixed line endings', cleanText.replace('\n', '\r\n')],
  ['a title above the header', `My things; kept since 2024, by date\n\n${cleanText}`],
  ['empty rows', cleanText.replaceAll('\n', '\n\n,,\n')],
  ['a total row', `${cleanText}Total,1220.49,\n`],
  ['upper-case headers', cleanText.replace('Name,Price,Start date', 'NAME,PRICE,START_DATE')],
  ['a unit in a header', cleanText.replace('Price', 'Price (EUR)')],
  ['reordered columns', 'Start date,Price,Name\n2024-11-29,1200.50,Bike\n2025-03-04,19.99,Lamp'],
  ['trailing delimiters', cleanText.replace(/(\d)\n/g, '$1,\n')],
  ['currency symbols', cleanText.replace('1200.50', '"$1,200.50"').replace('19.99', '19.99 €')],
])('reads the same items from a file with %s', (_title, text) => {
  expect(readCsvItems(text)).toEqual(readCsvItems(cleanText))
})

it('numbers rows as a spreadsheet does', () => {
  expect(planCsv('My things\n\nName,Price\n\nBike,').skippedRows).toMatchObject([{ rowNumber: 5 }])
})

it('skips a row that an unquoted delimiter has shifted', () => {
  expect(planCsv('Name,Price,Note\nBike,1,200.50,\nLamp,19.99,').skippedRows).toEqual([
    { rowNumber: 2, name: 'Bike', reason: 'It has more cells than the header' },
  ])
})

it.each([
  ['\n\n', 'The file is empty'],
  ['Name,Price\n', 'The file has no rows below its header'],
  [
    'Name,Price\nLamp,5\n"Bike,1200\nDesk,80',
    'Row 3 has a quotation mark that is not closed properly',
  ],
  ['N\0a\0m\0e\0', 'In your spreadsheet app, save the file as “CSV UTF-8” and import that'],
])('rejects %j', (text, error) => {
  expect(parseCsvTable(text)).toEqual({ success: false, error })
})
