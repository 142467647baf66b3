import type { z } from 'zod'
import type { Result } from '../common/result'
import { findCountError, findSizeError } from '../data/data.limits'
import { findIntegrityError } from './backup.integrity'
import {
  type Backup,
  BACKUP_FORMAT_VERSION,
  backupHeaderSchema,
  backupSchema,
} from './backup.schema'

/** Validates a backup file's whole text. Never throws; `error` is the cause, for the screen. */
export function parseBackup(text: string): Result<Backup> {
  const json = parseJson(text)
  if (!json.success) return json

  const header = backupHeaderSchema.safeParse(json.data)
  if (!header.success) return { success: false, error: 'It is not a Wellused backup' }
  if (header.data.formatVersion > BACKUP_FORMAT_VERSION) {
    return { success: false, error: 'It was made by a newer version of the app' }
  }

  const backup = backupSchema.safeParse(json.data)
  if (!backup.success) return { success: false, error: describeFirstIssue(backup.error) }

  const error = findLimitError(backup.data) ?? findIntegrityError(backup.data)
  return error === null ? { success: true, data: backup.data } : { success: false, error }
}

function parseJson(text: string): Result<unknown> {
  try {
    // `trim` also removes a byte order mark.
    return { success: true, data: JSON.parse(text.trim()) }
  } catch {
    return { success: false, error: 'It is incomplete, or not a JSON file' }
  }
}

/** `items › 3 › name: Enter a name`, counting records from 1. */
function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  const path = issue?.path.map((part) => (typeof part === 'number' ? part + 1 : String(part)))
  return [path?.join(' › '), issue?.message].join(': ')
}

function findLimitError({ items, categories, reviews }: Backup): string | null {
  const counts = {
    itemCount: items.length,
    categoryCount: categories.length,
    reviewCount: reviews.length,
  }
  return findCountError(counts) ?? findSizeError(JSON.stringify(items))
}
