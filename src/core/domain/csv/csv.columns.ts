import { foldText } from '../common/text'

export const CSV_FIELDS = [
  'name',
  'price',
  'type',
  'interval',
  'startDate',
  'endDate',
  'target',
  'category',
  'tags',
  'note',
  'archived',
  'active',
  'salePrice',
  'saleDate',
] as const

export type CsvField = (typeof CSV_FIELDS)[number]

/** The column index of each matched field. */
export type ColumnMapping = Partial<Record<CsvField, number>>

/** Each field's name on screen, and its header in an export. */
export const CSV_FIELD_LABELS: Record<CsvField, string> = {
  name: 'Name',
  price: 'Price',
  type: 'Type',
  interval: 'Billing interval',
  startDate: 'Start date',
  endDate: 'End date',
  target: 'Target',
  category: 'Category',
  tags: 'Tags',
  note: 'Note',
  archived: 'Archived',
  active: 'Active',
  salePrice: 'Sale price',
  saleDate: 'Sale date',
}

// Further headers of each field, in priority order after its label.
const HEADER_ALIASES: Record<CsvField, readonly string[]> = {
  name: ['item name', 'item', 'title', 'product', 'subscription', 'service', 'description'],
  price: [
    'purchase price',
    'purchased price',
    'cost',
    'amount',
    'monthly fee',
    'monthly price',
    'monthly cost',
    'yearly cost',
    'annual cost',
    'fee',
    'paid',
  ],
  type: ['item type'],
  interval: [
    'billing cycle',
    'payment cycle',
    'billing period',
    'billing',
    'cycle',
    'frequency',
    'interval',
  ],
  startDate: [
    'purchase date',
    'purchase time',
    'purchased time',
    'date purchased',
    'date bought',
    'bought on',
    'purchased',
    'started',
    'start',
    'since',
    'date',
  ],
  endDate: ['cancellation date', 'ended', 'end'],
  target: ['target monthly cost', 'monthly target', 'goal'],
  category: ['group'],
  tags: ['labels'],
  note: ['notes', 'comment', 'comments', 'description'],
  archived: [],
  active: [],
  salePrice: ['sold price', 'sold for'],
  saleDate: ['sold date', 'sold time', 'sold on'],
}

const FIELD_HEADER_KEYS = CSV_FIELDS.map((field) => ({
  field,
  keys: [CSV_FIELD_LABELS[field], ...HEADER_ALIASES[field]].map(toHeaderKey),
}))

/** Matches each field to its best header. A column serves at most one field. */
export function matchColumns(headers: readonly string[]): ColumnMapping {
  const headerKeys = headers.map(toHeaderKey)
  const mapping: ColumnMapping = {}

  for (const { field, keys } of FIELD_HEADER_KEYS) {
    const takenIndexes = Object.values(mapping)
    const columnIndex = keys
      .map((key) => headerKeys.indexOf(key))
      .find((index) => index !== -1 && !takenIndexes.includes(index))
    if (columnIndex !== undefined) mapping[field] = columnIndex
  }
  return mapping
}

/** Ignores case, punctuation, a unit in brackets and Homebox's `HB.` prefix. */
function toHeaderKey(header: string): string {
  return foldText(header).replace(/^\s*hb\.|[([].*[)\]]|[^a-z0-9]/g, '')
}
