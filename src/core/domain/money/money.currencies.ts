export interface Currency {
  code: string
  name: string
  symbol: string
  hasDecimals: boolean
}

export const DEFAULT_CURRENCY_CODE = 'USD'

export const SUPPORTED_CURRENCIES: readonly Currency[] = [
  { code: 'ARS', name: 'Argentine peso', symbol: '$', hasDecimals: true },
  { code: 'AUD', name: 'Australian dollar', symbol: '$', hasDecimals: true },
  { code: 'BRL', name: 'Brazilian real', symbol: 'R$', hasDecimals: true },
  { code: 'GBP', name: 'British pound', symbol: '£', hasDecimals: true },
  { code: 'CAD', name: 'Canadian dollar', symbol: '$', hasDecimals: true },
  { code: 'CLP', name: 'Chilean peso', symbol: '$', hasDecimals: false },
  { code: 'CNY', name: 'Chinese yuan', symbol: '¥', hasDecimals: true },
  { code: 'COP', name: 'Colombian peso', symbol: '$', hasDecimals: true },
  { code: 'CZK', name: 'Czech koruna', symbol: 'Kč', hasDecimals: true },
  { code: 'DKK', name: 'Danish krone', symbol: 'kr', hasDecimals: true },
  { code: 'EGP', name: 'Egyptian pound', symbol: 'E£', hasDecimals: true },
  { code: 'EUR', name: 'Euro', symbol: '€', hasDecimals: true },
  { code: 'HKD', name: 'Hong Kong dollar', symbol: '$', hasDecimals: true },
  { code: 'HUF', name: 'Hungarian forint', symbol: 'Ft', hasDecimals: true },
  { code: 'ISK', name: 'Icelandic króna', symbol: 'kr', hasDecimals: false },
  { code: 'INR', name: 'Indian rupee', symbol: '₹', hasDecimals: true },
  { code: 'IDR', name: 'Indonesian rupiah', symbol: 'Rp', hasDecimals: true },
  { code: 'ILS', name: 'Israeli shekel', symbol: '₪', hasDecimals: true },
  { code: 'JPY', name: 'Japanese yen', symbol: '¥', hasDecimals: false },
  { code: 'KES', name: 'Kenyan shilling', symbol: 'Ksh', hasDecimals: true },
  { code: 'MYR', name: 'Malaysian ringgit', symbol: 'RM', hasDecimals: true },
  { code: 'MXN', name: 'Mexican peso', symbol: '$', hasDecimals: true },
  { code: 'TWD', name: 'New Taiwan dollar', symbol: 'NT$', hasDecimals: true },
  { code: 'NZD', name: 'New Zealand dollar', symbol: '$', hasDecimals: true },
  { code: 'NGN', name: 'Nigerian naira', symbol: '₦', hasDecimals: true },
  { code: 'NOK', name: 'Norwegian krone', symbol: 'kr', hasDecimals: true },
  { code: 'PKR', name: 'Pakistani rupee', symbol: 'Rs', hasDecimals: true },
  { code: 'PHP', name: 'Philippine peso', symbol: '₱', hasDecimals: true },
  { code: 'PLN', name: 'Polish złoty', symbol: 'zł', hasDecimals: true },
  { code: 'RON', name: 'Romanian leu', symbol: 'lei', hasDecimals: true },
  { code: 'SAR', name: 'Saudi riyal', symbol: 'SAR', hasDecimals: true },
  { code: 'SGD', name: 'Singapore dollar', symbol: '$', hasDecimals: true },
  { code: 'ZAR', name: 'South African rand', symbol: 'R', hasDecimals: true },
  { code: 'KRW', name: 'South Korean won', symbol: '₩', hasDecimals: false },
  { code: 'SEK', name: 'Swedish krona', symbol: 'kr', hasDecimals: true },
  { code: 'CHF', name: 'Swiss franc', symbol: 'CHF', hasDecimals: true },
  { code: 'THB', name: 'Thai baht', symbol: '฿', hasDecimals: true },
  { code: 'TRY', name: 'Turkish lira', symbol: '₺', hasDecimals: true },
  { code: 'AED', name: 'UAE dirham', symbol: 'AED', hasDecimals: true },
  { code: 'UAH', name: 'Ukrainian hryvnia', symbol: '₴', hasDecimals: true },
  { code: 'USD', name: 'US dollar', symbol: '$', hasDecimals: true },
  { code: 'VND', name: 'Vietnamese dong', symbol: '₫', hasDecimals: false },
]

export function findCurrency(code: string | null): Currency | undefined {
  return SUPPORTED_CURRENCIES.find((currency) => currency.code === code)
}
