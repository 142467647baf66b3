import type { z } from 'zod'
import type { Result } from '@/core/domain/common/result'

export function unwrapResult<Data>(result: Result<Data>): Data {
  if (!result.success) throw new Error(`Expected a successful result, received "${result.error}"`)
  return result.data
}

/** The validation message of each invalid field, by its dotted path. */
export function getFieldErrors(schema: z.ZodType, value: unknown): Record<string, string> {
  const issues = schema.safeParse(value).error?.issues ?? []
  return Object.fromEntries(issues.map((issue) => [issue.path.join('.'), issue.message]))
}
