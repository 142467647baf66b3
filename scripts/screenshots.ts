import { type Page, test } from '@playwright/test'
import { dragBy, openPreview, press } from '@test/e2e/preview'

const ANIMATION_MILLISECONDS = 600

const SCREENS: Record<string, (page: Page) => Promise<void>> = {
  items: (page) => press(page, 'Items', 'tab'),
  async review(page) {
    await press(page, /^Review/, 'tab')
    await dragBy(page.getByRole('heading', { name: 'Laptop' }), 84, 0)
  },
  detail: (page) => press(page, /^Road bike/),
  statistics: (page) => press(page, 'Statistics', 'tab'),
}

for (const colorScheme of ['light', 'dark'] as const) {
  for (const [name, openScreen] of Object.entries(SCREENS)) {
    test(`${name}, ${colorScheme}`, async ({ page }) => {
      await page.emulateMedia({ colorScheme })
      await openPreview(page, 'sample')
      await openScreen(page)
      await page.waitForTimeout(ANIMATION_MILLISECONDS)
      await page.screenshot({ path: `docs/screenshots/${name}-${colorScheme}.png` })
    })
  }
}
