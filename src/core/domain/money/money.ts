/** Minor units are hundredths in every currency, so changing the currency changes no amount. */
export const MINOR_UNITS_PER_MAJOR = 100

export const MAX_AMOUNT_MINOR = 10_000_000 * MINOR_UNITS_PER_MAJOR

export function assertIntegerAmount(amountMinor: number): void {
  if (!Number.isSafeInteger(amountMinor)) {
    throw new RangeError(`amountMinor must be an integer, received ${amountMinor}`)
  }
}

/** Divides a non-negative amount and rounds half up to a minor unit. */
export function divideAmount(amountMinor: number, divisor: number): number {
  assertIntegerAmount(amountMinor)
  if (!Number.isInteger(divisor) || divisor < 1) {
    throw new RangeError(`divisor must be a positive integer, received ${divisor}`)
  }
  const remainder = amountMinor % divisor
  const quotient = (amountMinor - remainder) / divisor
  return remainder * 2 >= divisor ? quotient + 1 : quotient
}

/** Writes a non-negative amount with two decimals and no grouping, as `parseAmount` reads it. */
export function toDecimalText(amountMinor: number, decimalSeparator: string): string {
  assertIntegerAmount(amountMinor)
  const digits = String(amountMinor).padStart(3, '0')
  return `${digits.slice(0, -2)}${decimalSeparator}${digits.slice(-2)}`
}
