import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { NativeDatePicker } from '@/infrastructure/device/NativeDatePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}))

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } }

function renderPicker() {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() }
  render(<NativeDatePicker value="2026-03-01" locale="en-US" accentColor="#000000" {...handlers} />)
  const { mock } =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open)
      : jest.mocked(DateTimePicker)
  return { ...handlers, nativeProps: mock.lastCall![0] }
}

it('opens at local noon of its value', () => {
  expect(renderPicker().nativeProps.value).toEqual(new Date(2026, 2, 1, 12))
})

it('allows future dates', () => {
  expect(renderPicker().nativeProps.maximumDate).toBeUndefined()
})

it('reports the local date of the selection', () => {
  const { nativeProps, onChange } = renderPicker()

  nativeProps.onValueChange?.(CHANGE_EVENT, new Date(2026, 9, 31, 23, 30))

  expect(onChange).toHaveBeenCalledWith('2026-10-31')
})

it('closes after a selection only on Android', () => {
  const { nativeProps, onClose } = renderPicker()

  nativeProps.onValueChange?.(CHANGE_EVENT, new Date(2026, 9, 31))

  expect(onClose).toHaveBeenCalledTimes(Platform.select({ android: 1, default: 0 }))
})
