import { expect, type Page } from '@playwright/test'
import { addItem, openPreview, press, test } from './preview'

const LONGEST_NAME = 'Walnut writing desk with brass handles and two deep drawers.'
const CONTROL_SELECTOR =
  'input:not([type=checkbox]), textarea, button, [role=radio], [role=checkbox], [role=tab], div[role=switch]'

const SCREENS: Record<string, (page: Page) => Promise<void>> = {
  list: (page) => press(page, 'Items', 'tab'),
  grid: (page) => press(page, 'Show as grid'),
  filter: (page) => press(page, 'Filter'),
  editor: (page) => press(page, 'Add item'),
  detail: (page) => press(page, /^Walnut/),
  review: (page) => press(page, /^Review/, 'tab'),
  statistics: (page) => press(page, 'Statistics', 'tab'),
  settings: (page) => press(page, 'Settings'),
}

/** The amounts that wrap onto a second line or reach beyond the window. */
function listBrokenAmounts(): string[] {
  const brokenAmounts: string[] = []
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
  while (walker.nextNode()) {
    for (const match of walker.currentNode.textContent!.matchAll(/\$[\d,]+\.\d\d/g)) {
      const range = document.createRange()
      range.setStart(walker.currentNode, match.index)
      range.setEnd(walker.currentNode, match.index + match[0].length)
      const { left, right } = range.getBoundingClientRect()
      if (range.getClientRects().length > 1 || left < 0 || right > window.innerWidth) {
        brokenAmounts.push(match[0])
      }
    }
  }
  return brokenAmounts
}

test.use({ viewport: { width: 320, height: 640 } })

for (const [name, openScreen] of Object.entries(SCREENS)) {
  test.describe(`${name} at width 320 with the longest name and the largest amount`, () => {
    test.beforeEach(async ({ page }) => {
      await openPreview(page, 'empty')
      await addItem(page, LONGEST_NAME, '10000000')
      await addItem(page, 'Yacht', '10000000')
      await press(page, /^Review/, 'tab')
      await press(page, 'Used')
      await expect(page.getByText('Not used', { exact: true })).toHaveCount(2)
      await press(page, 'Items', 'tab')
      await openScreen(page)
    })

    test('shows every amount whole', async ({ page }) => {
      await expect.poll(() => page.evaluate(listBrokenAmounts)).toEqual([])
    })

    test('gives every control a name and a 44-point target', async ({ page }) => {
      const faultyControls = await page
        .locator(CONTROL_SELECTOR)
        .filter({ visible: true })
        .evaluateAll((controls: HTMLElement[]) =>
          controls
            .filter(
              (control) =>
                Math.min(control.offsetWidth, control.offsetHeight) < 44 || !control.ariaLabel,
            )
            .map((control) => control.outerHTML),
        )

      expect(faultyControls).toEqual([])
    })
  })
}

test('the editor scrolls to the first error', async ({ page }) => {
  await openPreview(page, 'empty')
  await press(page, 'Add item')
  await press(page, 'Subscription', 'radio')
  await page.getByLabel('Monthly fee').fill('10')
  await page.getByLabel('Name', { exact: true }).fill('Gym')

  await press(page, 'Save')

  await expect(page.getByRole('alert')).toBeInViewport()
})

test('a dialog shows all its buttons when its message overflows', async ({ page }) => {
  await openPreview(page, 'sample')
  await press(page, /^Gym/)
  await page.setViewportSize({ width: 320, height: 320 })

  await press(page, 'Archive')

  await expect(page.getByRole('button', { name: 'Cancel', exact: true })).toBeInViewport()
})

test("the checklist's save button keeps its position after a save", async ({ page }) => {
  await openPreview(page, 'sample')
  await press(page, /^Review/, 'tab')
  await press(page, 'Review as a list')
  const initialBox = await page.getByRole('button', { name: 'Save 4 answers' }).boundingBox()

  await press(page, 'Save 4 answers')

  expect(await page.getByRole('button', { name: 'Save 0 answers' }).boundingBox()).toEqual(
    initialBox,
  )
})

test("the palette follows the device's colour scheme", async ({ page }) => {
  await openPreview(page, 'sample')

  await page.emulateMedia({ colorScheme: 'dark' })

  await expect(page.getByRole('button', { name: /^Camera/ })).toHaveCSS(
    'background-color',
    'rgb(17, 29, 38)',
  )
})
