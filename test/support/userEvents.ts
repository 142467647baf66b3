import { act, fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { durations } from '@/shared/theme/tokens'

type Name = string | RegExp

/** Lets pending writes and the timers that follow a tap finish. */
export async function flushAsyncWork(milliseconds: number = durations.doubleTap) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds))
}

export async function press(name: Name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await flushAsyncWork()
}

/** Presses again before the work of the previous press has finished. */
export async function pressRapidly(name: Name, pressCount: number) {
  for (let index = 0; index < pressCount; index += 1) {
    fireEvent.press(screen.getByRole('button', { name }))
  }
  await flushAsyncWork()
}

export function selectOption(name: Name) {
  return press(name, 'radio')
}

export function openTab(name: 'Items' | 'Review' | 'Statistics') {
  return press(new RegExp(`^${name}(, \\d+ left)?$`), Platform.OS === 'ios' ? 'button' : 'tab')
}

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text)
  }
  await flushAsyncWork()
}

export async function selectDate(label: string, date: string) {
  await openPicker(label)
  await fillFields({ 'Date picker': date })
}

/** `monthLabel` is like "March 2026", and must be in the year that the picker opens on. */
export async function selectMonth(label: string, monthLabel: string) {
  await openPicker(label)
  await selectOption(monthLabel)
}

function openPicker(label: string) {
  return press(new RegExp(`^${label}( \\(optional\\))?:`))
}

/** Drags the card of `itemName` and releases it. The deck is 390 points wide. */
export async function swipeCard(itemName: string, translationX: number, velocityX = 0) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${itemName}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: translationX / 2 },
      { translationX },
      { state: State.END, translationX, velocityX },
    ]),
  )
  await flushAsyncWork()
}
