import { screen } from '@testing-library/react-native'
import { buildCategory } from '@test/support/builders'
import { listAnnouncements } from '@test/support/operatingSystem'
import { getItemCard, listCardNames } from '@test/support/queries'
import { renderApp, restartApp } from '@test/support/renderApp'
import { fillFields, press, pressRapidly, selectDate, selectOption } from '@test/support/userEvents'

const VALID_FIELDS = { Name: 'Road bike', Price: '1200', 'Target monthly cost': '50' }

async function openFilledEditor() {
  const app = await renderApp({ categories: [buildCategory('Sport')] }, '/items/new')
  await fillFields(VALID_FIELDS)
  return app
}

describe('saving a new item', () => {
  it('stores every field', async () => {
    const { repository } = await renderApp({ categories: [buildCategory('Sport')] }, '/items/new')
    await selectOption('Subscription')
    await fillFields({
      Name: ' Gym ',
      'Monthly fee': '89,90',
      'Target monthly cost': '10',
      'Note (optional)': 'Off-peak',
    })
    await selectOption('Sport')
    await selectOption('Yearly')
    await selectDate('Start date', '2026-03-01')
    await selectDate('End date', '2027-02-28')

    await press('Save')

    expect(repository.listItems()).toMatchObject([
      {
        name: 'Gym',
        type: 'subscription',
        categoryId: 'sport',
        priceMinor: 89_90,
        billingIntervalMonths: 12,
        startDate: '2026-03-01',
        endDate: '2027-02-28',
        targetMonthlyMinor: 10_00,
        note: 'Off-peak',
      },
    ])
  })

  it('survives a restart', async () => {
    const app = await openFilledEditor()
    await press('Save')

    await restartApp(app)

    expect(listCardNames()).toEqual(['Road bike'])
  })

  it('stores one item after a double tap', async () => {
    const { repository } = await openFilledEditor()

    await pressRapidly('Save', 2)

    expect(repository.listItems()).toHaveLength(1)
  })

  it('shows an error and keeps the input when the write fails', async () => {
    const { repository } = await openFilledEditor()
    repository.failNextWrite()

    await press('Save')

    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen()
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Road bike')
  })

  it('announces a field error', async () => {
    await renderApp({}, '/items/new')

    await press('Save')

    expect(listAnnouncements()).toContain('Name: Enter a name')
  })

  it('keeps only the type and category after "Save and add another"', async () => {
    await openFilledEditor()
    await selectOption('Subscription')
    await selectOption('Sport')

    await press('Save and add another')

    expect(screen.getByLabelText('Monthly fee')).toHaveDisplayValue('')
    expect(screen.getByRole('radio', { name: 'Sport' })).toBeChecked()
  })
})

describe('the target field', () => {
  it.each([
    ['9.99', 1],
    ['10', 0],
  ])('shows, for a fee of 10 and a target of %s, %i warnings', async (target, warningCount) => {
    await renderApp({}, '/items/new')
    await selectOption('Subscription')

    await fillFields({ 'Monthly fee': '10', 'Target monthly cost': target })

    expect(screen.queryAllByText(/the goal can never be reached/)).toHaveLength(warningCount)
  })

  it('is filled by a suggestion', async () => {
    await renderApp({}, '/items/new')
    await fillFields({ Price: '1200' })

    await selectOption('2 years')

    expect(screen.getByLabelText('Target monthly cost')).toHaveDisplayValue('50.00')
    expect(screen.getByText('Reached after 24 used months')).toBeOnTheScreen()
  })
})

it('shows the monthly equivalent of a custom billing interval', async () => {
  await openFilledEditor()
  await selectOption('Subscription')

  await selectOption('Custom')
  await fillFields({ 'Months between charges': '24' })

  expect(screen.getByText('That is $50.00 a month')).toBeOnTheScreen()
})

describe('"Used so far"', () => {
  it('is hidden for an item that starts this month', async () => {
    await openFilledEditor()

    expect(screen.queryByText('Used so far (optional)')).not.toBeOnTheScreen()
  })

  it('stores no reviews by default', async () => {
    await openFilledEditor()
    await selectDate('Purchase date', '2018-10-01')

    await press('Save')

    expect(getItemCard('Road bike')).toHaveAccessibleName(/not used yet/)
  })

  it('records eight years of use with one tap', async () => {
    await openFilledEditor()
    await selectDate('Purchase date', '2018-10-01')

    await selectOption('Every month')

    await press('Save')
    expect(getItemCard('Road bike')).toHaveAccessibleName(/\$12.50 per used month.*streak 96/)
  })

  it('rejects "Some months" without a month', async () => {
    await openFilledEditor()
    await selectDate('Purchase date', '2023-01-01')
    await selectOption('Some months')

    await press('Save')

    expect(screen.getByText('Choose at least one month')).toBeOnTheScreen()
  })

  it('previews the cost of seasonal use', async () => {
    await openFilledEditor()
    await selectDate('Purchase date', '2023-01-01')

    await selectOption('Some months')
    await press('July', 'checkbox')

    expect(screen.getByText('That makes 4 used months, at $300.00 each.')).toBeOnTheScreen()
  })
})

it('creates and selects a category without losing the form', async () => {
  await openFilledEditor()

  await press('New category')
  await fillFields({ Name: 'Cycling' })
  await press('Save')

  expect(screen.getByRole('radio', { name: 'Cycling' })).toBeChecked()
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Road bike')
})

describe('closing the editor', () => {
  it('does not ask when nothing was entered', async () => {
    await renderApp({}, '/items/new')

    await press('Close')

    expect(screen.getByText('No items yet')).toBeOnTheScreen()
  })

  it.each([
    ['Keep editing', 'New item'],
    ['Discard', 'Items'],
  ])('with "%s" ends on the screen "%s"', async (choice, title) => {
    await openFilledEditor()

    await press('Close')
    await press(choice)

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen()
  })
})
