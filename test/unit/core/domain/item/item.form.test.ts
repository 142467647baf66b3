import { createItemFormSchema, toFormValues } from '@/core/domain/item/item.form'
import {
  buildItem,
  buildPriceChange,
  buildSubscription,
  CURRENT_DATE,
  CURRENT_MONTH,
} from '@test/support/builders'
import { getFieldErrors } from '@test/support/results'

const schema = createItemFormSchema('.', CURRENT_DATE)
const validValues = toFormValues(buildSubscription(), CURRENT_MONTH, '.')

it('reports every invalid field at once', () => {
  const values = {
    ...validValues,
    name: ' ',
    priceMinor: 'abc',
    billingIntervalMonths: '1.5',
    targetMonthlyMinor: '0',
    startDate: '2026-10-20',
    endDate: '2026-10-19',
  }

  expect(getFieldErrors(schema, values)).toEqual({
    name: 'Enter a name',
    priceMinor: 'Enter an amount in digits, such as 19.99',
    billingIntervalMonths: 'Enter a whole number of months from 1 to 120',
    targetMonthlyMinor: 'The amount must be above 0',
    startDate: 'The date cannot be in the future',
    endDate: 'The end date cannot be before the start date',
  })
})

it('ignores invalid subscription fields of a purchase', () => {
  const values = {
    ...validValues,
    type: 'purchase',
    billingIntervalMonths: '',
    endDate: '2020-01-01',
  }

  expect(schema.parse(values)).toMatchObject({ billingIntervalMonths: 1, endDate: null })
})

it('converts a blank note to null', () => {
  expect(schema.parse({ ...validValues, note: '  ' }).note).toBeNull()
})

it('accepts an unchanged start date that is ahead of the clock', () => {
  const item = buildItem({ startDate: '2026-12-01' })

  const errors = getFieldErrors(
    createItemFormSchema('.', CURRENT_DATE, item),
    toFormValues(item, CURRENT_MONTH, '.'),
  )

  expect(errors).toEqual({})
})

it('rejects a start date after the disposal month', () => {
  const item = buildItem({ disposal: { kind: 'retired', month: '2026-03', proceedsMinor: 0 } })
  const values = { ...toFormValues(item, CURRENT_MONTH, '.'), startDate: '2026-04-01' }

  expect(getFieldErrors(createItemFormSchema('.', CURRENT_DATE, item), values)).toEqual({
    startDate: 'The date cannot be after the item was sold or gone',
  })
})

it('fills the price field with the current plan', () => {
  const item = buildSubscription({
    billingChanges: [
      buildPriceChange('2026-05', 99_00, 12),
      buildPriceChange('2027-05', 120_00, 12),
    ],
  })

  expect(toFormValues(item, CURRENT_MONTH, ',')).toMatchObject({
    priceMinor: '99,00',
    billingIntervalMonths: '12',
  })
})
