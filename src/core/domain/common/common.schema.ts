import { z } from 'zod'

export const idSchema = z.string().min(1).max(64)

export const timestampSchema = z.iso.datetime({ offset: true })

/** Adds a rule to `schema`. `findError` returns the message for an invalid value, or `null`. */
export function addRule<Schema extends z.ZodType>(
  schema: Schema,
  findError: (value: z.output<Schema>) => string | null,
): Schema {
  return schema.superRefine((value, context) => {
    const error = findError(value)
    if (error !== null) context.addIssue({ code: 'custom', message: error })
  })
}
