import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { Controller, useForm, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { suggestCategoryFields } from '@/core/domain/category/category.defaults'
import { createCategoryFormSchema } from '@/core/domain/category/category.form'
import {
  type Category,
  type CategoryFields,
  categoryFieldsSchema,
} from '@/core/domain/category/category.schema'
import { saveCategory } from '@/core/services/category.service'
import { useRunAction } from '@/shared/hooks/useRunAction'
import { useAppStore } from '@/shared/store/stores'
import { spacing } from '@/shared/theme/tokens'
import { toFieldProps } from '../form/field.props'
import { TextField } from '../form/TextField'
import { FormSheet } from '../sheet/FormSheet'
import { CategoryAvatar } from './CategoryAvatar'
import { ColorField } from './ColorField'
import { IconField } from './IconField'

interface CategorySheetProps {
  /** The category to edit. Without one, the sheet creates a category. */
  category?: Category
  onSaved?: (categoryId: string) => void
  onDelete?: () => Promise<void>
  onClose: () => void
}

export function CategorySheet({
  category,
  onSaved,
  onDelete,
  onClose,
}: CategorySheetProps): ReactNode {
  const categories = useAppStore((state) => state.data.categories)
  const runAction = useRunAction()
  const categoryId = category?.id ?? null
  const defaultValues = category ?? suggestCategoryFields('', categories.length)
  const { control, handleSubmit, formState } = useForm({
    defaultValues,
    resolver: zodResolver(createCategoryFormSchema(categories, categoryId)),
  })
  const [icon, colorText] = useWatch({ control, name: ['icon', 'color'] })
  const previewColor =
    categoryFieldsSchema.shape.color.safeParse(colorText).data ?? defaultValues.color

  async function saveFields(fields: CategoryFields): Promise<void> {
    const result = await runAction((context) => saveCategory(context, categoryId, fields))
    if (!result.success) return
    onSaved?.(result.data)
    onClose()
  }

  return (
    <FormSheet
      title={category ? 'Edit category' : 'New category'}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(saveFields)}
      onDelete={onDelete}
      onClose={onClose}
    >
      <View style={styles.identity}>
        <CategoryAvatar category={{ ...defaultValues, icon, color: previewColor }} />
        <View style={styles.name}>
          <Controller
            control={control}
            name="name"
            render={(field) => <TextField label="Name" {...toFieldProps(field)} />}
          />
        </View>
      </View>
      <Controller
        control={control}
        name="icon"
        render={(field) => <IconField {...toFieldProps(field)} />}
      />
      <Controller
        control={control}
        name="color"
        render={(field) => <ColorField {...toFieldProps(field)} />}
      />
    </FormSheet>
  )
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
})
