import type { AppData } from '@/core/domain/data/data.model'
import { canUndoReviewChange, type ReviewChange } from '@/core/domain/review/review.change'
import { undoReviewChange } from '@/core/services/review.service'
import { useRunAction } from '@/shared/hooks/useRunAction'
import type { ServiceCall } from '@/shared/store/app.store'
import type { UndoEntry } from '@/shared/store/reviewSession.store'
import { useAppStore, useReviewSessionStore, useStores } from '@/shared/store/stores'

interface ReviewActions {
  /** Runs a review service and makes its change undoable. Resolves to whether it was saved. */
  saveUndoably: (call: ServiceCall<ReviewChange>) => Promise<boolean>
  /** Calls `onUndone` after the write and before the screen shows its result. */
  undoLastChange: (onUndone: (change: ReviewChange) => void) => Promise<unknown>
}

function findUndoableEntry(data: AppData, undoStack: readonly UndoEntry[]): UndoEntry | undefined {
  return undoStack.findLast(({ change }) => canUndoReviewChange(data, change))
}

export function useCanUndo(): boolean {
  const undoStack = useReviewSessionStore((state) => state.undoStack)
  return useAppStore(({ data }) => findUndoableEntry(data, undoStack) !== undefined)
}

/** The undo stack is read and written inside the action queue, so Undo follows a pending swipe. */
export function useReviewActions(): ReviewActions {
  const { reviewSession } = useStores()
  const runAction = useRunAction()

  return {
    saveUndoably: async (call) => {
      const result = await runAction(async (context) => {
        const change = await call(context)
        reviewSession.getState().pushChange(change)
      })
      return result.success
    },

    undoLastChange: (onUndone) =>
      runAction(async (context) => {
        const { undoStack, popEntry } = reviewSession.getState()
        const entry = findUndoableEntry(context.repository.exportAll(), undoStack)
        if (!entry) return
        await undoReviewChange(context, entry.change)
        popEntry(entry)
        onUndone(entry.change)
      }),
  }
}
