import { pickImportFile } from '@/core/services/file.service'
import { createFreshContext, setPickedFile } from '@test/support/testContext'

const MEGABYTE = 1024 * 1024

it.each([
  ['things.CSV', 'csv'],
  ['things.xlsx', 'csv'],
  ['backup.json', 'backup'],
  ['backup', 'backup'],
])('treats %s as a %s file', async (name, kind) => {
  const context = createFreshContext()
  setPickedFile(context, name, 'text')

  expect(await pickImportFile(context)).toMatchObject({ kind })
})

it.each([
  ['backup.json', 32 * MEGABYTE, { success: true }],
  ['backup.json', 32 * MEGABYTE + 1, { error: 'The file is larger than the limit of 32 MB' }],
  ['things.csv', 2 * MEGABYTE, { success: true }],
  ['things.csv', 2 * MEGABYTE + 1, { error: 'The file is larger than the limit of 2 MB' }],
])('returns for %s of %i bytes: %j', async (name, sizeBytes, content) => {
  const context = createFreshContext()
  setPickedFile(context, name, 'text', { sizeBytes })

  expect(await pickImportFile(context)).toMatchObject({ content })
})

it('does not read a 1 GB file', async () => {
  const context = createFreshContext()
  const file = setPickedFile(context, 'film.mp4', '', { sizeBytes: 1024 * MEGABYTE })

  await pickImportFile(context)

  expect(file.readBytes).not.toHaveBeenCalled()
})

it.each([
  ['Windows-1252', Buffer.from('Name\nCafé', 'latin1')],
  ['UTF-16', Buffer.from('\ufeffName', 'utf16le')],
])('asks for "CSV UTF-8" instead of %s', async (_title, bytes) => {
  const context = createFreshContext()
  setPickedFile(context, 'things.csv', bytes)

  expect(await pickImportFile(context)).toMatchObject({
    content: { error: expect.stringContaining('CSV UTF-8') },
  })
})

it("deletes the picker's copy when reading fails", async () => {
  const context = createFreshContext()
  const file = setPickedFile(context, 'backup.json', '', {
    readBytes: () => Promise.reject(new Error('EIO')),
  })

  await expect(pickImportFile(context)).rejects.toThrow('EIO')

  expect(file.deleteCopy).toHaveBeenCalled()
})
