import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { TextButton } from '@/shared/components/controls/TextButton'
import { SplitRow } from '@/shared/components/layout/SplitRow'
import { useCanUndo } from '../hooks/useReviewActions'

/** Undo is disabled instead of hidden, so that the buttons above never move between two taps. */
export function ReviewLinks({ onUndo }: { onUndo: () => void }): ReactNode {
  const canUndo = useCanUndo()
  return (
    <SplitRow>
      <TextButton icon="undo" label="Undo last" disabled={!canUndo} onPress={onUndo} />
      <TextButton
        label="Review previous months"
        onPress={() => router.navigate('/previous-months')}
      />
    </SplitRow>
  )
}
