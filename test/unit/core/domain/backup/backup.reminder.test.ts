import { isExportDue } from '@/core/domain/backup/backup.reminder'
import { toNoonDate } from '@/core/domain/month/month'
import { buildData, buildItem, CURRENT_DATE } from '@test/support/builders'

const toTimestamp = (date: string) => toNoonDate(date).toISOString()

it.each([
  ['2026-07-17', null, true],
  ['2026-07-18', null, false],
  ['2025-01-01', '2026-07-17', true],
  ['2025-01-01', '2026-07-18', false],
])(
  'returns for a first item on %s and a last export on %s: %s',
  (createdDate, exportedDate, expected) => {
    const data = buildData({
      items: [buildItem({ createdAt: toTimestamp(createdDate) })],
      settings: { lastExportedAt: exportedDate && toTimestamp(exportedDate) },
    })

    expect(isExportDue(data, CURRENT_DATE)).toBe(expected)
  },
)

it('returns false without items', () => {
  expect(isExportDue(buildData(), CURRENT_DATE)).toBe(false)
})
