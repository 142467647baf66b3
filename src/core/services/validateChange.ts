import type { z } from 'zod'
import { RejectedChangeError } from '../domain/data/data.errors'

/** Launch checks stored records against their schemas, so an invalid one must never be written. */
export function validateChange<Output>(schema: z.ZodType<Output>, value: Output): Output {
  const result = schema.safeParse(value)
  if (!result.success) throw new RejectedChangeError(result.error.issues[0]?.message)
  return result.data
}
