import { suggestCategoryFields } from '../domain/category/category.defaults'
import { assignSortOrders } from '../domain/category/category.order'
import { type Category, getCategoryNameKey } from '../domain/category/category.schema'
import { serializeHistoryCsv, serializeItemsCsv } from '../domain/csv/csv.export'
import type { CsvItem } from '../domain/csv/csv.item'
import { applyChanges, type DataChanges } from '../domain/data/data.changes'
import { RejectedChangeError } from '../domain/data/data.errors'
import { countRecords, findCountError, findSizeError } from '../domain/data/data.limits'
import type { ExportFile } from '../domain/device/fileSystem.types'
import { summarizeItems } from '../domain/item/item.summary'
import { buildExportName } from './file.service'
import { getCurrentMonth, getTimestamp, type ServiceContext } from './service.context'
import { pruneSnapshots } from './snapshot.service'

export type CsvSubject = 'items' | 'history'

export function buildCsvFile(
  context: ServiceContext,
  subject: CsvSubject,
  decimalSeparator: string,
): ExportFile {
  const data = context.repository.exportAll()
  const summaries = summarizeItems(data, getCurrentMonth(context))
  return {
    name: buildExportName(context, subject, 'csv'),
    mimeType: 'text/csv',
    text:
      subject === 'items'
        ? serializeItemsCsv(summaries, data.categories, decimalSeparator)
        : serializeHistoryCsv(summaries, decimalSeparator),
  }
}

/** Throws what `importCsvItems` would throw at a limit, so that no snapshot is written for it. */
export function assertImportFits(context: ServiceContext, csvItems: readonly CsvItem[]): void {
  const data = applyChanges(context.repository.exportAll(), buildImportChanges(context, csvItems))
  const limitError = findCountError(countRecords(data)) ?? findSizeError(JSON.stringify(data.items))
  if (limitError) throw new RejectedChangeError(limitError)
}

/** Adds the items, and the categories that they name, in one commit. It replaces nothing. */
export async function importCsvItems(
  context: ServiceContext,
  csvItems: readonly CsvItem[],
): Promise<void> {
  await context.repository.saveChanges(buildImportChanges(context, csvItems))
  pruneSnapshots(context)
}

function buildImportChanges(context: ServiceContext, csvItems: readonly CsvItem[]): DataChanges {
  const { repository, generateId } = context
  const createdAt = getTimestamp(context)
  const categoriesByKey = new Map<string, Omit<Category, 'sortOrder'>>(
    repository.listCategories().map((category) => [getCategoryNameKey(category.name), category]),
  )

  function resolveCategoryId(name: string): string {
    const key = getCategoryNameKey(name)
    const category = categoriesByKey.get(key) ?? {
      id: generateId(),
      ...suggestCategoryFields(name, categoriesByKey.size),
    }
    categoriesByKey.set(key, category)
    return category.id
  }

  const savedItems = csvItems.map(({ fields, categoryName }) => ({
    id: generateId(),
    ...fields,
    categoryId: categoryName === null ? null : resolveCategoryId(categoryName),
    createdAt,
    updatedAt: createdAt,
  }))
  return { savedItems, categories: assignSortOrders([...categoriesByKey.values()]) }
}
