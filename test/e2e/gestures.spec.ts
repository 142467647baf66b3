import { expect } from '@playwright/test'
import { addItem, dragBy, openPreview, press, test } from './preview'

test('a dragged card flies off, and its review survives a reload', async ({ page }) => {
  await openPreview(page)
  await addItem(page, 'Road bike', '1200')
  await press(page, /^Review/, 'tab')

  await dragBy(page.getByRole('heading', { name: 'Road bike' }), 170, 0)
  await page.mouse.up()
  await expect(page.getByText('All reviewed for October')).toBeVisible()

  await openPreview(page)
  await expect(page.getByLabel(/\$1,200.00 per used month/)).toBeVisible()
})

test('a card returns to its position after a short drag', async ({ page }) => {
  await openPreview(page, 'sample')
  await press(page, /^Review/, 'tab')
  const title = page.getByRole('heading', { name: 'Laptop' })
  const getX = async () => (await title.boundingBox())!.x
  const restingX = await getX()

  await dragBy(title, 30, 0)
  await expect.poll(getX).toBeGreaterThan(restingX + 10)
  await page.mouse.up()

  await expect.poll(getX).toBeCloseTo(restingX, 0)
})

test('a category moves when its handle is dragged', async ({ page }) => {
  await openPreview(page, 'empty')
  await press(page, 'Settings')
  await press(page, /^Manage categories/)

  await dragBy(page.getByTestId('drag-handle-Tech'), 0, 130)
  await page.mouse.up()

  await expect(page.getByRole('button', { name: /0 items$/ }).first()).toHaveAccessibleName(
    'Home, 0 items',
  )
})

test.describe('a sheet', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page, 'sample')
    await press(page, 'Filter')
    // A pointer action on a row that is still off screen would scroll the sheet's clipped container.
    await expect(page.getByRole('radio', { name: 'Shown' })).toBeInViewport({ ratio: 1 })
  })

  test('shows its last row above its pinned button', async ({ page }) => {
    await expect(async () => {
      const chipBox = (await page.getByRole('radio', { name: 'Shown' }).boundingBox())!
      const buttonBox = (await page.getByRole('button', { name: 'Show 11 items' }).boundingBox())!
      expect(chipBox.y + chipBox.height).toBeLessThan(buttonBox.y)
    }).toPass({ timeout: 5_000 })
  })

  test('closes when it is dragged down', async ({ page }) => {
    const title = page.getByRole('heading', { name: 'Filter' })

    await dragBy(title, 0, 400)
    await page.mouse.up()

    await expect(title).toHaveCount(0)
  })

  test('opens again after a tap on its backdrop has closed it', async ({ page }) => {
    const title = page.getByRole('heading', { name: 'Filter' })
    await title.hover()
    await page.mouse.click(200, 40)

    await press(page, 'Filter')

    await expect(title).toBeInViewport()
  })
})
