import { listDueBadgesAfterChanges } from '../domain/badge/badge.rules'
import type { Badge } from '../domain/badge/badge.schema'
import type { DataChanges } from '../domain/data/data.changes'
import { getCurrentMonth, type ServiceContext } from './service.context'

/** Creates the badges that `changes` earn, for the caller to write in the same commit. */
export function createEarnedBadges(context: ServiceContext, changes: DataChanges): Badge[] {
  const data = context.repository.exportAll()
  const awards = listDueBadgesAfterChanges(data, changes, getCurrentMonth(context))
  return awards.map((award) => ({ id: context.generateId(), ...award }))
}
