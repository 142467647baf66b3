import type { Result } from '../common/result'
import { SUPPORTED_CURRENCIES } from './money.currencies'

const NOT_AN_AMOUNT = { success: false, error: 'Enter an amount in digits, such as 19.99' } as const
const TOO_MANY_DECIMALS = { success: false, error: 'Use at most two decimals' } as const

// The zero of the Arabic-Indic, Persian, Devanagari and Bengali digits.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6]

const CURRENCY_SIGN = '[a-z]{0,3}[$¢-¥฿\u20a0-\u20c0]'
const CURRENCY_WORDS = SUPPORTED_CURRENCIES.flatMap(({ code, symbol }) => [code, symbol])
  .filter((word) => !word.includes('$'))
  .sort((first, second) => second.length - first.length)
const CURRENCY = [CURRENCY_SIGN, '(?:kr|rs|fr)\\.', ...CURRENCY_WORDS].join('|')
const CURRENCY_AFFIX_PATTERN = new RegExp(`^(?:${CURRENCY})|(?:${CURRENCY})$`, 'i')

const THOUSANDS_GROUPING_PATTERN = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*$/
const INDIAN_GROUPING_PATTERN = /^[1-9]\d?(?:,\d{2})+,\d{3}$/

/**
 * Parses an amount into minor units without passing through a float. `decimalSeparator` is the
 * locale's, and matters only for a single separator before exactly three digits.
 */
export function parseAmount(text: string, decimalSeparator: string): Result<number> {
  const amountText = normalizeCharacters(text).trim().replace(CURRENCY_AFFIX_PATTERN, '').trim()
  if (amountText === '') return { success: false, error: 'Enter an amount' }
  if (/^[-−]/.test(amountText)) return { success: false, error: 'The amount cannot be negative' }
  if (!/^[\d., ']+$/.test(amountText) || !/\d/.test(amountText)) return NOT_AN_AMOUNT

  // The Arabic decimal separator, normalised to a point, is never a grouping separator.
  const decimalIndex = findDecimalIndex(amountText, text.includes('٫') ? '.' : decimalSeparator)
  const integerText = amountText.slice(0, decimalIndex)
  const fractionText = amountText.slice(decimalIndex + 1)
  if (!isValidInteger(integerText) || /\D/.test(fractionText)) return NOT_AN_AMOUNT
  if (fractionText.length > 2) return TOO_MANY_DECIMALS

  const amountMinor = Number(integerText.replace(/\D/g, '') + fractionText.padEnd(2, '0'))
  if (!Number.isSafeInteger(amountMinor)) {
    return { success: false, error: 'The amount is too large' }
  }
  return { success: true, data: amountMinor }
}

/** Maps other scripts' digits and separators to ASCII. NFKC covers full-width forms and spaces. */
function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/٫/g, '.')
    .replace(/[٬’]/g, "'")
    .replace(/[^ -~]/g, (character) => {
      const codePoint = character.charCodeAt(0)
      const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9)
      return zero === undefined ? character : String(codePoint - zero)
    })
}

/** Returns the index of the decimal separator, or `amountText.length` when there is none. */
function findDecimalIndex(amountText: string, decimalSeparator: string): number {
  const lastIndex = Math.max(amountText.lastIndexOf('.'), amountText.lastIndexOf(','))
  if (lastIndex === -1) return amountText.length
  if (amountText.includes('.') && amountText.includes(',')) return lastIndex

  const separator = amountText.charAt(lastIndex)
  const isRepeated = amountText.indexOf(separator) !== lastIndex
  const trailingDigitCount = amountText.length - lastIndex - 1
  const isGrouping = isRepeated || (trailingDigitCount === 3 && separator !== decimalSeparator)
  return isGrouping ? amountText.length : lastIndex
}

function isValidInteger(integerText: string): boolean {
  return (
    /^\d*$/.test(integerText) ||
    THOUSANDS_GROUPING_PATTERN.test(integerText) ||
    INDIAN_GROUPING_PATTERN.test(integerText)
  )
}
