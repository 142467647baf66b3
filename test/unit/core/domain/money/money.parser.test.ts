import * as fc from 'fast-check'
import { MAX_AMOUNT_MINOR, toDecimalText } from '@/core/domain/money/money'
import { parseAmount } from '@/core/domain/money/money.parser'
import { SEEDED } from '@test/support/arbitraries'

describe.each(['.', ','])('parseAmount with decimalSeparator "%s"', (decimalSeparator) => {
  it.each([
    ['19.99', 19_99],
    ['19,99', 19_99],
    ['19.9', 19_90],
    ['1200', 1200_00],
    ['.5', 50],
    ['5.', 5_00],
    [' 7 ', 7_00],
    ['1,234.56', 1234_56],
    ['1.234,56', 1234_56],
    ['1 234,56', 1234_56],
    ['1\u202f234,56', 1234_56],
    ["1'234.56", 1234_56],
    ['1’234.56', 1234_56],
    ['1,234,567', 1234567_00],
    ['1,23,456.78', 123456_78],
    ['$1,234.56', 1234_56],
    ['1.234,56 €', 1234_56],
    ['R$ 9,90', 9_90],
    ['CHF 12.50', 12_50],
    ['99 kr.', 99_00],
    ['۱۲۳٫۴۵', 123_45],
    ['١٢٣٫٤٥', 123_45],
    ['１２３．４５', 123_45],
  ])('parses %j as %i', (text, expectedMinor) => {
    expect(parseAmount(text, decimalSeparator)).toEqual({ success: true, data: expectedMinor })
  })

  it.each([
    '',
    '.',
    '$',
    '1e3',
    '-5',
    '$-5',
    '(5)',
    '1,2,3',
    'abc',
    '12k',
    '5%',
    '0,123',
    '0.123',
    '1,23.45',
    '12 34',
    '1.2345',
    '1,234.567',
    '9'.repeat(20),
  ])('rejects %j', (text) => {
    expect(parseAmount(text, decimalSeparator).success).toBe(false)
  })

  it('parses the text of an amount field back to the same amount', () => {
    fc.assert(
      fc.property(fc.nat(MAX_AMOUNT_MINOR), (amountMinor) => {
        const text = toDecimalText(amountMinor, decimalSeparator)
        expect(parseAmount(text, decimalSeparator)).toEqual({ success: true, data: amountMinor })
      }),
      SEEDED,
    )
  })
})

describe('parseAmount with one separator before three digits', () => {
  it.each([
    ['1,200', '.'],
    ['1.200', ','],
  ])('reads %s as grouping when decimalSeparator is "%s"', (text, decimalSeparator) => {
    expect(parseAmount(text, decimalSeparator)).toEqual({ success: true, data: 1200_00 })
  })

  it.each([
    ['12.345', '.'],
    ['12,345', ','],
  ])('rejects %s when decimalSeparator is "%s"', (text, decimalSeparator) => {
    expect(parseAmount(text, decimalSeparator)).toEqual({
      success: false,
      error: 'Use at most two decimals',
    })
  })

  it('never reads the Arabic decimal separator as grouping', () => {
    expect(parseAmount('۱۲٫۳۴۵', ',')).toEqual({
      success: false,
      error: 'Use at most two decimals',
    })
  })
})
