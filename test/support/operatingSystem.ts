import { act } from '@testing-library/react-native'
import {
  AccessibilityInfo,
  AppState,
  type AppStateStatus,
  BackHandler,
  Dimensions,
  useColorScheme,
} from 'react-native'
import { create } from 'zustand'
import { flushAsyncWork } from './userEvents'

const useSystemScheme = create<'light' | 'dark'>(() => 'light')
const appStateListeners = new Set<(state: AppStateStatus) => void>()
const backListeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>()

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener)
  return { remove: () => listeners.delete(listener) }
}

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } })

beforeEach(() => {
  useSystemScheme.setState('light')
  jest.mocked(useColorScheme).mockImplementation(useSystemScheme)
  jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear()
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => addListener(appStateListeners, listener))
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_type, listener) => addListener(backListeners, listener))
})

export function setSystemScheme(scheme: 'light' | 'dark') {
  act(() => useSystemScheme.setState(scheme))
}

export async function setAppState(state: AppStateStatus) {
  act(() => appStateListeners.forEach((listener) => listener(state)))
  await flushAsyncWork()
}

/** Calls the listeners from the newest until one handles the press, as Android does. */
export async function pressBackButton() {
  act(() => {
    ;[...backListeners]
      .reverse()
      .some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 }))
  })
  await flushAsyncWork()
}

export function listAnnouncements(): string[] {
  return jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mock.calls.flat()
}
