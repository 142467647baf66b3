import { createCategoryFormSchema } from '@/core/domain/category/category.form'
import { buildCategory } from '@test/support/builders'
import { getFieldErrors } from '@test/support/results'

const category = buildCategory('Café')
const newCategorySchema = createCategoryFormSchema([category], null)

it.each([
  [' CAFÉ ', 'There is already a category with this name'],
  ['Cafe\u0301', 'There is already a category with this name'],
  ['none', '“None” is kept for items without a category'],
  ['  ', 'Enter a name'],
  ['a'.repeat(31), 'Use at most 30 characters'],
])('rejects the name %j', (name, expectedError) => {
  expect(getFieldErrors(newCategorySchema, { ...category, name })).toEqual({ name: expectedError })
})

it("accepts a category's own name", () => {
  expect(
    getFieldErrors(createCategoryFormSchema([category], category.id), {
      ...category,
      name: 'CAFÉ',
    }),
  ).toEqual({})
})

it.each(['#12345', '#GGGGGG', 'red'])('rejects the colour %s', (color) => {
  expect(getFieldErrors(newCategorySchema, { ...category, name: 'Books', color })).toHaveProperty(
    'color',
  )
})
