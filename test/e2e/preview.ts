import { test as baseTest, expect, type Locator, type Page } from '@playwright/test'

/** Fails on an uncaught error, or on a request for anything but the app's own files. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = []
    page.on('pageerror', (error) => problems.push(error.message))
    page.on('request', (request) => {
      const isOwnFile = request.url().startsWith(baseURL!) && request.method() === 'GET'
      if (!isOwnFile || ['fetch', 'xhr'].includes(request.resourceType())) {
        problems.push(request.url())
      }
    })
    await runTest(page)
    expect(problems).toEqual([])
  },
})

export async function openPreview(page: Page, dataset?: 'empty' | 'sample' | 'large') {
  await page.goto(`/?currentDate=2026-10-15${dataset ? `&dataset=${dataset}` : ''}`)
  await page.getByRole('heading', { name: 'Items', exact: true }).waitFor()
}

export function press(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  return page.getByRole(role, { name, exact: true }).click()
}

export async function addItem(page: Page, name: string, amount: string) {
  await press(page, 'Add item')
  await page.getByLabel('Price', { exact: true }).fill(amount)
  await page.getByLabel('Name', { exact: true }).fill(name)
  await page.getByLabel('Target monthly cost').fill(amount)
  await press(page, 'Save')
}

/** Presses the pointer on `locator` and moves it. The caller releases it. */
export async function dragBy(locator: Locator, offsetX: number, offsetY: number) {
  const { mouse } = locator.page()
  await locator.hover()
  const { x, y, width, height } = (await locator.boundingBox())!
  await mouse.down()
  await mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 20 })
}
