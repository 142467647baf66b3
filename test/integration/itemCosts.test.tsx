import { screen } from '@testing-library/react-native'
import type { Item } from '@/core/domain/item/item.schema'
import {
  buildExtraCost,
  buildItem,
  buildPause,
  buildPriceChange,
  buildReviews,
  buildSubscription,
} from '@test/support/builders'
import { renderApp } from '@test/support/renderApp'
import { fillFields, press, selectMonth, selectOption } from '@test/support/userEvents'

function openItem(item: Item, reviews = buildReviews(item, 'used', '2026-01', '2026-03')) {
  return renderApp({ items: [item], reviews }, `/items/${item.id}`)
}

describe('a subscription', () => {
  it('shows its next renewal', async () => {
    await openItem(buildSubscription({ billingIntervalMonths: 12 }))

    expect(screen.getByLabelText('Next renewal: January 2027')).toBeOnTheScreen()
  })

  it('is not billed for the months of a pause', async () => {
    await openItem(buildSubscription())

    await press('Pause')
    await selectMonth('Paused from', 'April 2026')
    await selectMonth('Resumes in', 'August 2026')
    await press('Save')

    expect(screen.getByLabelText('Total paid: $180.00')).toBeOnTheScreen()
    expect(screen.getByLabelText('April 2026: Paused')).toBeOnTheScreen()
  })

  it('offers a pause only from a charge month', async () => {
    await openItem(buildSubscription({ billingIntervalMonths: 3 }))

    await press('Pause')
    await press('Paused from: January 2027')

    expect(screen.getByRole('radio', { name: 'February 2027' })).toBeDisabled()
  })

  it('asks before a pause drops reviews', async () => {
    await openItem(buildSubscription())

    await press('Pause')
    await selectMonth('Paused from', 'March 2026')
    await press('Save')

    expect(screen.getByText('Remove 1 review?')).toBeOnTheScreen()
  })

  it('resumes in the current month by default', async () => {
    await openItem(buildSubscription({ billingChanges: [buildPause('2026-04')] }))

    await press('Resume')
    await press('Resume')

    expect(screen.getByLabelText('From Oct 2026: Resumed')).toBeOnTheScreen()
  })

  it('starts one new cycle when it resumes earlier than planned', async () => {
    const billingChanges = [buildPause('2026-09'), buildPriceChange('2027-01', 30_00, 12)]
    await openItem(
      buildSubscription({ startDate: '2025-09-01', billingIntervalMonths: 12, billingChanges }),
    )

    await press('Resume')
    await press('Resume')

    expect(screen.getByLabelText('Next renewal: October 2027')).toBeOnTheScreen()
  })

  it('is cancelled at the end of its last paid month by default', async () => {
    await openItem(buildSubscription({ billingIntervalMonths: 12 }))

    await press('Mark as cancelled')
    await press('Mark as cancelled')

    expect(screen.getByLabelText('Ends: Dec 31, 2026')).toBeOnTheScreen()
  })

  it('is not billed for the gap before a restart', async () => {
    await openItem(buildSubscription({ endDate: '2026-03-31' }))

    await press('Restart')
    await press('Restart')

    expect(screen.getByLabelText('Total paid: $120.00')).toBeOnTheScreen()
  })
})

describe('the price history', () => {
  const gym = buildSubscription({ billingChanges: [buildPriceChange('2026-06', 40_00)] })

  it.each([
    ['From Jan 2026: $30.00 a month', '$450.00'],
    ['From Jun 2026: $40.00 a month', '$400.00'],
  ])('lets the entry "%s" be edited', async (entry, expectedTotal) => {
    await openItem(gym)

    await press(entry)
    await fillFields({ Fee: '50' })
    await press('Save')

    expect(screen.getByLabelText(`Total paid: ${expectedTotal}`)).toBeOnTheScreen()
  })

  it.each([buildPriceChange('2026-06', 40_00), buildPause('2026-06')])(
    'lets a $kind entry be removed',
    async (change) => {
      await openItem(buildSubscription({ billingChanges: [change] }))

      await press(/^From Jun 2026/)
      await press('Delete')

      expect(screen.getByLabelText('Total paid: $300.00')).toBeOnTheScreen()
    },
  )
})

describe('an extra cost', () => {
  const repairedBike = buildItem({ extraCosts: [buildExtraCost('2026-05', 80_00)] })

  it('is added to the total', async () => {
    await openItem(buildItem())

    await press('Add a cost')
    await fillFields({ Amount: '360' })
    await press('Save')

    expect(screen.getByLabelText('Total paid: $1,560.00')).toBeOnTheScreen()
  })

  it('is rejected before the start month', async () => {
    await openItem(buildItem({ startDate: '2026-05-01' }), [])

    await press('Add a cost')
    await selectMonth('Month', 'April 2026')
    await press('Save')

    expect(screen.getByText('The month cannot be before the start')).toBeOnTheScreen()
  })

  it('can be edited', async () => {
    await openItem(repairedBike)

    await press('Repair, May 2026: $80.00')
    await fillFields({ Amount: '95' })
    await press('Save')

    expect(screen.getByLabelText('Total paid: $1,295.00')).toBeOnTheScreen()
  })

  it('can be deleted', async () => {
    await openItem(repairedBike)

    await press('Repair, May 2026: $80.00')
    await press('Delete')

    expect(screen.getByLabelText('Total paid: $1,200.00')).toBeOnTheScreen()
  })

  it('keeps its sheet and input when the write fails', async () => {
    const { repository } = await openItem(buildItem())
    await press('Add a cost')
    await fillFields({ Amount: '360' })
    repository.failNextWrite()

    await press('Save')

    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen()
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('360')
  })
})

describe('a disposal', () => {
  const soldBike = buildItem({
    disposal: { kind: 'sold', month: '2026-06', proceedsMinor: 900_00 },
  })

  it('subtracts the proceeds from the final cost', async () => {
    await openItem(buildItem())

    await press('Sold or gone')
    await fillFields({ 'Sold for': '900' })
    await press('Save')

    expect(screen.getByLabelText('Final cost per used month: $100.00')).toBeOnTheScreen()
  })

  it('needs no amount for an item that is gone', async () => {
    await openItem(buildItem())

    await press('Sold or gone')
    await selectOption('Gone')
    await press('Save')

    expect(screen.getByLabelText('Gone: October 2026')).toBeOnTheScreen()
  })

  it('can be reversed', async () => {
    await openItem(soldBike)

    await press('I still have it')

    expect(screen.getByLabelText('Cost per used month: $400.00')).toBeOnTheScreen()
  })

  it('is a line of the cost explanation', async () => {
    await openItem(soldBike)

    await press(/^Final cost per used month/)

    expect(screen.getAllByLabelText(/: /).map((row) => row.props['aria-label'])).toEqual([
      'Price: $1,200.00',
      'Sold for: -$900.00',
      'Cost so far: $300.00',
      'Divided by months used: 3',
      'Per used month: $100.00',
    ])
  })
})
