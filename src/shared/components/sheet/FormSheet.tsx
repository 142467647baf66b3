import type { ReactNode } from 'react'
import { useExclusiveCallback } from '@/shared/hooks/useExclusiveCallback'
import { AppButton } from '../controls/AppButton'
import { TextButton } from '../controls/TextButton'
import { AppSheet } from './AppSheet'

interface FormSheetProps {
  title: string
  isDirty: boolean
  submitLabel?: string
  children: ReactNode
  onSubmit: () => Promise<unknown>
  /** Adds a Delete button, for a form that edits an existing record. */
  onDelete?: () => Promise<unknown>
  onClose: () => void
}

export function FormSheet({
  title,
  isDirty,
  submitLabel = 'Save',
  children,
  onSubmit,
  onDelete,
  onClose,
}: FormSheetProps): ReactNode {
  const runExclusively = useExclusiveCallback((action: () => Promise<unknown>) => action())

  return (
    <AppSheet
      title={title}
      hasUnsavedInput={isDirty}
      action={
        onDelete && (
          <TextButton label="Delete" isDestructive onPress={() => runExclusively(onDelete)} />
        )
      }
      footer={<AppButton label={submitLabel} onPress={() => runExclusively(onSubmit)} />}
      onClose={onClose}
    >
      {children}
    </AppSheet>
  )
}
