import * as fc from 'fast-check'
import { serializeHistoryCsv, serializeItemsCsv } from '@/core/domain/csv/csv.export'
import { itemFieldsSchema } from '@/core/domain/item/item.schema'
import { itemArbitrary, SEEDED } from '@test/support/arbitraries'
import { buildCategory, buildItem, buildSummary } from '@test/support/builders'
import { readCsvItems } from '@test/support/csv'

const FORMULA_TEXTS = ['=1+1', '+44 20', '-5 kg', '@home', "'=1"]

describe('serializeItemsCsv', () => {
  it('writes the fields and the current figures', () => {
    const text = serializeItemsCsv(
      [buildSummary(buildItem(), ['used', '2026-08', '2026-10'])],
      [],
      '.',
    )

    expect(text.split('\r\n')[1]?.replaceAll('"', '')).toBe(
      'Road bike,Purchase,,1200.00,,2026-01-10,,50.00,,No,,,,10,3,0,1200.00,1200.00,400.00,No,3,3',
    )
  })

  it('separates cells with semicolons when the decimal separator is a comma', () => {
    expect(serializeItemsCsv([buildSummary(buildItem())], [], ',')).toContain(
      '"Road bike";"Purchase";;"1200,00"',
    )
  })

  it.each(FORMULA_TEXTS)(
    'prefixes %j with an apostrophe in the name, category and note',
    (text) => {
      const category = buildCategory(text)
      const item = buildItem({ name: text, note: text, categoryId: category.id })

      const cells = serializeItemsCsv([buildSummary(item)], [category], '.').split(/,|\r\n/)

      expect(cells.filter((cell) => cell === `"'${text}"`)).toHaveLength(3)
    },
  )

  it.each([...FORMULA_TEXTS, 'Total', 'Two\nlines, "quoted"; tab\tend'])(
    'imports the name %j again unchanged',
    (name) => {
      expect(
        readCsvItems(serializeItemsCsv([buildSummary(buildItem({ name }))], [], '.')),
      ).toMatchObject([{ name }])
    },
  )

  it('imports an item without billing changes again with the same fields', () => {
    fc.assert(
      fc.property(itemArbitrary, fc.constantFrom('.', ','), (anyItem, decimalSeparator) => {
        const item = { ...anyItem, billingChanges: [], extraCosts: [], categoryId: 'sport' }

        const text = serializeItemsCsv(
          [buildSummary(item)],
          [buildCategory('Sport')],
          decimalSeparator,
        )

        expect(readCsvItems(text)).toEqual([
          { ...itemFieldsSchema.parse(item), categoryId: null, categoryName: 'Sport' },
        ])
      }),
      SEEDED,
    )
  })
})

describe('serializeHistoryCsv', () => {
  it('writes one row per month after a byte order mark', () => {
    const summary = buildSummary(
      buildItem({ name: '=Bike', startDate: '2026-08-01' }),
      ['used', '2026-08'],
      ['unused', '2026-09'],
    )

    expect(serializeHistoryCsv([summary], '.').split('\r\n')).toEqual([
      '\ufeff"Name","Month","Status"',
      `"'=Bike","2026-08","Used"`,
      `"'=Bike","2026-09","Not used"`,
      `"'=Bike","2026-10","Not reviewed"`,
    ])
  })
})
