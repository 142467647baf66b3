import { createDefaultCategories } from '../domain/category/category.defaults'
import { NewerFormatError } from '../domain/data/data.errors'
import type { AppData } from '../domain/data/data.model'
import { createDefaultSettings } from '../domain/settings/settings.schema'
import { getCurrentMonth, type ServiceContext } from './service.context'
import { listSnapshots } from './snapshot.service'

/** `missing` is an empty store on a phone that still has a snapshot of earlier data. */
export type StartupStatus = 'ready' | 'missing' | 'unreadable' | 'newerFormat'

/** The data of a first launch. */
export function createInitialData(context: ServiceContext): AppData {
  return {
    items: [],
    reviewsByItemId: new Map(),
    categories: createDefaultCategories(context.generateId),
    badges: [],
    settings: createDefaultSettings(context.deviceLocale.currencyCode, getCurrentMonth(context)),
  }
}

export function writeInitialData(context: ServiceContext): Promise<void> {
  return context.repository.replaceAll(createInitialData(context))
}

/** Opens the repository, and writes the initial data only when it is known to be empty. */
export async function openStoredData(context: ServiceContext): Promise<StartupStatus> {
  try {
    if ((await context.repository.open()) === 'loaded') return 'ready'
    if (listSnapshots(context).length > 0) return 'missing'
    await writeInitialData(context)
    return 'ready'
  } catch (error) {
    return error instanceof NewerFormatError ? 'newerFormat' : 'unreadable'
  }
}
