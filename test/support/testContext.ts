import type { FileSystem, PickedFile } from '@/core/domain/device/fileSystem.types'
import { createFakeClock, createFakeDevice } from '@dev/fakes/fakeDevice'
import { buildData, CURRENT_DATE, type DataParts } from './builders'
import { createFakeRepository } from './fakeRepository'

/** A device whose storage has never been opened, with spies on everything that leaves the app. */
export function createFreshContext() {
  const device = createFakeDevice(CURRENT_DATE)
  const shareCacheFile: FileSystem['shareCacheFile'] = () => Promise.resolve('opened')
  const saveToPickedDirectory: FileSystem['saveToPickedDirectory'] = () => Promise.resolve('saved')

  return {
    ...device,
    repository: createFakeRepository(),
    clock: createFakeClock(CURRENT_DATE),
    haptics: { playFeedback: jest.fn(device.haptics.playFeedback) },
    nativeTheme: { applyTheme: jest.fn(device.nativeTheme.applyTheme) },
    fileSystem: {
      ...device.fileSystem,
      writeCacheFile: jest.fn(device.fileSystem.writeCacheFile),
      pickFile: jest.fn(device.fileSystem.pickFile),
      shareCacheFile: jest.fn(shareCacheFile),
      saveToPickedDirectory: jest.fn(saveToPickedDirectory),
    },
  }
}

export type TestContext = ReturnType<typeof createFreshContext>

export async function createTestContext(parts?: DataParts): Promise<TestContext> {
  const context = createFreshContext()
  await context.repository.replaceAll(buildData(parts))
  return context
}

/** Makes the file picker return this file the next time that it opens. */
export function setPickedFile(
  context: TestContext,
  name: string,
  content: string | Uint8Array,
  overrides?: Partial<PickedFile>,
) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content
  const file = {
    name,
    sizeBytes: bytes.length,
    readBytes: jest.fn(() => Promise.resolve(bytes)),
    deleteCopy: jest.fn(),
    ...overrides,
  }
  context.fileSystem.pickFile.mockResolvedValueOnce(file)
  return file
}
