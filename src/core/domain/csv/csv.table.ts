import { parse, type ParseResult } from 'papaparse'
import type { Result } from '../common/result'
import { matchColumns } from './csv.columns'

export const NOT_CSV_MESSAGE =
  'In your spreadsheet app, save the file as “CSV UTF-8” and import that'

const DELIMITERS = [',', ';', '\t']
const MAX_HEADER_ROW_NUMBER = 20

export interface CsvRow {
  /** As a spreadsheet app numbers it, counting from 1 and including empty rows. */
  rowNumber: number
  cells: readonly string[]
  /** An unquoted delimiter has shifted the row's values, so none of them can be trusted. */
  hasExtraCells: boolean
}

export interface CsvTable {
  headers: readonly string[]
  /** The non-empty rows below the header. */
  rows: readonly CsvRow[]
}

interface HeaderCandidate {
  delimiter: string
  rowIndex: number
  headers: string[]
  matchCount: number
  filledCount: number
}

export function parseCsvTable(fileText: string): Result<CsvTable> {
  // UTF-16 and workbooks can pass as UTF-8, but not without NUL characters.
  if (fileText.includes('\0')) return { success: false, error: NOT_CSV_MESSAGE }

  const text = fileText.replaceAll('\r\n', '\n').replaceAll('\r', '\n')
  const header = findHeader(text)
  if (!header) return { success: false, error: 'The file is empty' }

  const { data, errors } = parseRows(text, header.delimiter)
  if (errors[0]) {
    return {
      success: false,
      error: `Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed properly`,
    }
  }

  const filledRows = data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(header.rowIndex + 1)
    .filter(({ cells }) => cells.some(Boolean))
  if (filledRows.length === 0) {
    return { success: false, error: 'The file has no rows below its header' }
  }

  // Some apps end every row except the header with a delimiter.
  const headerLength = header.headers.length
  const hasTrailingDelimiters = filledRows.every(({ cells }) => cells[headerLength] === '')
  const maxCellCount = hasTrailingDelimiters ? headerLength + 1 : headerLength
  const rows = filledRows.map((row) => ({ ...row, hasExtraCells: row.cells.length > maxCellCount }))
  return { success: true, data: { headers: header.headers, rows } }
}

/**
 * The header is the row, under any delimiter, with the most known column names. Counting
 * delimiters instead would be misled by a title row or by decimal commas.
 */
function findHeader(text: string): HeaderCandidate | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = parseRows(text, delimiter, MAX_HEADER_ROW_NUMBER)
    return data.map((headers, rowIndex) => ({
      delimiter,
      rowIndex,
      headers,
      matchCount: Object.keys(matchColumns(headers)).length,
      filledCount: headers.filter(Boolean).length,
    }))
  })

  return candidates
    .filter(({ filledCount }) => filledCount > 0)
    .sort(
      (first, second) =>
        second.matchCount - first.matchCount ||
        second.filledCount - first.filledCount ||
        first.rowIndex - second.rowIndex,
    )[0]
}

function parseRows(text: string, delimiter: string, maxRowCount?: number): ParseResult<string[]> {
  // Without `newline`, papaparse detects it with a search that takes seconds on Hermes.
  return parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
    transform: (cell) => cell.trim(),
  })
}
