import { z } from 'zod'

export const MIN_MONTH = '1950-01'

const MIN_YEAR_MESSAGE = 'The year must be 1950 or later'

export const MONTH_PATTERN = /^\d{4}-(?:0[1-9]|1[0-2])$/

export const monthSchema = z
  .string()
  .regex(MONTH_PATTERN, { error: 'Not a valid month', abort: true })
  .refine((month) => month >= MIN_MONTH, MIN_YEAR_MESSAGE)

export const localDateSchema = z.iso
  .date({ error: 'Not a valid date', abort: true })
  .refine((date) => date >= MIN_MONTH, MIN_YEAR_MESSAGE)
