import { screen } from '@testing-library/react-native'
import { darkColors, lightColors } from '@/shared/theme/colors'
import { buildItem } from '@test/support/builders'
import { setSystemScheme } from '@test/support/operatingSystem'
import { renderApp, restartApp } from '@test/support/renderApp'
import { press, selectOption } from '@test/support/userEvents'

const openSettings = () => renderApp({ items: [buildItem()] }, '/settings')

it('applies a chosen theme over the system theme', async () => {
  await openSettings()
  setSystemScheme('dark')

  await selectOption('Light')

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: lightColors.text })
})

it('passes the chosen theme to the operating system', async () => {
  const { nativeTheme } = await openSettings()

  await selectOption('Dark')

  expect(nativeTheme.applyTheme).toHaveBeenLastCalledWith('dark', darkColors.background)
})

it.each([
  [/^Currency/, 'Japanese yen (¥)', 'Target ¥50'],
  [/^Number format/, 'Germany', 'Target 50,00 $'],
])('formats amounts after %s is set to %s as "%s"', async (row, option, expectedText) => {
  await openSettings()

  await press(row)
  await selectOption(option)

  await press('Back')
  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

it('keeps haptics off after a restart', async () => {
  const app = await openSettings()
  await press('Haptics', 'switch')

  await restartApp(app, '/settings')

  expect(screen.getByRole('switch', { name: 'Haptics' })).not.toBeChecked()
})

it('shows the stored value after a failed write', async () => {
  const { repository } = await openSettings()
  repository.failNextWrite()

  await press('Haptics', 'switch')

  expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked()
})
