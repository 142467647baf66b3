import { screen } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import { Profiler, type PropsWithChildren } from 'react'
import { TextInput } from 'react-native'
import type { DatePickerProps } from '@/core/domain/device/device.types'
import { AppProviders } from '@/shared/providers/AppProviders'
import type { DataParts } from './builders'
import { createFakeRepository } from './fakeRepository'
import './operatingSystem'
import { createTestContext, type TestContext } from './testContext'
import { flushAsyncWork } from './userEvents'

/** Called once for each React commit of the app. */
export const recordCommit = jest.fn()

function FakeDatePicker({ onChange, onClose }: DatePickerProps) {
  function selectDate(date: string) {
    onChange(date)
    onClose()
  }
  return <TextInput aria-label="Date picker" onChangeText={selectDate} />
}

/** Starts the real routes on the device and storage of `context`. */
export async function launchApp(context: TestContext, initialUrl = '/'): Promise<TestContext> {
  const dependencies = { ...context, DatePicker: FakeDatePicker }
  const wrapper = ({ children }: PropsWithChildren) => (
    <Profiler id="app" onRender={recordCommit}>
      <AppProviders dependencies={dependencies}>{children}</AppProviders>
    </Profiler>
  )
  renderRouter('./src/app', { initialUrl, wrapper })
  await flushAsyncWork()
  await flushAsyncWork()
  return context
}

export async function renderApp(parts?: DataParts, initialUrl?: string): Promise<TestContext> {
  return launchApp(await createTestContext(parts), initialUrl)
}

/** Discards everything in memory and starts again from the stored values. */
export function restartApp(context: TestContext, initialUrl?: string): Promise<TestContext> {
  screen.unmount()
  return launchApp(
    { ...context, repository: createFakeRepository(context.repository.storedValues) },
    initialUrl,
  )
}
