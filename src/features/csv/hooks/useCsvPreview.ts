import { useMemo, useState } from 'react'
import { createDefaultOptions, type CsvImportOptions } from '@/core/domain/csv/csv.options'
import { type CsvImportPlan, findOpenQuestion, planCsvImport } from '@/core/domain/csv/csv.plan'
import type { CsvTable } from '@/core/domain/csv/csv.table'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useStores } from '@/shared/store/stores'

export interface CsvPreview {
  table: CsvTable
  options: CsvImportOptions
  plan: CsvImportPlan
  openQuestion: string | null
  updateOptions: (patch: Partial<CsvImportOptions>) => void
}

export function useCsvPreview(table: CsvTable): CsvPreview {
  const { decimalSeparator } = useFormatter()
  // Read once, so that the imported rows do not turn into duplicates while the screen closes.
  const [{ data, currentDate, currentMonth }] = useState(useStores().app.getState())
  const [options, setOptions] = useState(() =>
    createDefaultOptions(table, currentMonth, decimalSeparator),
  )
  const plan = useMemo(
    () => planCsvImport(table, options, data.items, currentDate),
    [table, options, data, currentDate],
  )

  return {
    table,
    options,
    plan,
    openQuestion: findOpenQuestion(options, plan.formats),
    updateOptions: (patch) => setOptions({ ...options, ...patch }),
  }
}
