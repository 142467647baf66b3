import * as fc from 'fast-check'
import { divideAmount, toDecimalText } from '@/core/domain/money/money'
import { SEEDED } from '@test/support/arbitraries'

describe('divideAmount', () => {
  it.each([
    [100_00, 3, 33_33],
    [200_00, 3, 66_67],
    [1, 2, 1],
    [5, 2, 3],
    [0, 7, 0],
  ])('rounds %i ÷ %i to %i', (amountMinor, divisor, expectedMinor) => {
    expect(divideAmount(amountMinor, divisor)).toBe(expectedMinor)
  })

  it('equals half-up rounding in exact integer arithmetic', () => {
    fc.assert(
      fc.property(fc.maxSafeNat(), fc.integer({ min: 1, max: 1200 }), (amountMinor, divisor) => {
        const expected = (2n * BigInt(amountMinor) + BigInt(divisor)) / (2n * BigInt(divisor))
        expect(divideAmount(amountMinor, divisor)).toBe(Number(expected))
      }),
      SEEDED,
    )
  })

  it('names a non-integer amount', () => {
    expect(() => divideAmount(12.5, 2)).toThrow('amountMinor must be an integer, received 12.5')
  })

  it('names a divisor of 0', () => {
    expect(() => divideAmount(100, 0)).toThrow('divisor must be a positive integer, received 0')
  })
})

describe('toDecimalText', () => {
  it.each([
    [5, '.', '0.05'],
    [1200_00, ',', '1200,00'],
  ])('writes %i with "%s" as %s', (amountMinor, separator, expectedText) => {
    expect(toDecimalText(amountMinor, separator)).toBe(expectedText)
  })
})
