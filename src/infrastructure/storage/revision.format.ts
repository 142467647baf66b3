import { z } from 'zod'
import { NewerFormatError } from '@/core/domain/data/data.errors'

const FORMAT_VERSION = 1

export const COMMIT_RECORD_KEY = 'commit'

const REVISION_KEY_PATTERN = /^([^]+)@(\d+)$/

const formatVersionSchema = z.object({ formatVersion: z.int().positive() })
const commitRecordSchema = z.object({ revision: z.int().nonnegative() })

/** The key `items@42` holds the collection `items` as revision 42 wrote it. */
export interface RevisionKey {
  key: string
  name: string
  revision: number
}

export function buildRevisionKey(name: string, revision: number): string {
  return `${name}@${revision}`
}

/** Parses the collection keys among `keys`, in ascending revision order. */
export function parseRevisionKeys(keys: readonly string[]): RevisionKey[] {
  const revisionKeys: RevisionKey[] = []
  for (const key of keys) {
    const [, name, revision] = REVISION_KEY_PATTERN.exec(key) ?? []
    if (name) revisionKeys.push({ key, name, revision: Number(revision) })
  }
  return revisionKeys.sort((first, second) => first.revision - second.revision)
}

export function serializeCommitRecord(revision: number): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, revision })
}

export function parseCommittedRevision(recordText: string): number {
  const record: unknown = JSON.parse(recordText)
  const { formatVersion } = formatVersionSchema.parse(record)
  if (formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(
      `formatVersion must be at most ${FORMAT_VERSION}, received ${formatVersion}`,
    )
  }
  return commitRecordSchema.parse(record).revision
}
