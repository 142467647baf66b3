import { createStore, type StoreApi } from 'zustand'
import type { Month } from '@/core/domain/month/month'
import type { ReviewChange } from '@/core/domain/review/review.change'

/** Which month Review shows: the current one, the oldest overdue one or a chosen one. */
export type ReviewScope =
  { kind: 'current' } | { kind: 'overdue' } | { kind: 'month'; month: Month }

export interface UndoEntry {
  change: ReviewChange
  /** The scope in which the change was made. Undoing the change returns to it. */
  scope: ReviewScope
}

export interface ReviewSessionState {
  scope: ReviewScope
  undoStack: readonly UndoEntry[]
  setScope: (scope: ReviewScope) => void
  pushChange: (change: ReviewChange) => void
  popEntry: (entry: UndoEntry) => void
}

export function createReviewSessionStore(): StoreApi<ReviewSessionState> {
  return createStore<ReviewSessionState>((set) => ({
    scope: { kind: 'current' },
    undoStack: [],
    setScope: (scope) => set({ scope }),
    pushChange: (change) =>
      set(({ undoStack, scope }) => ({ undoStack: [...undoStack, { change, scope }] })),
    popEntry: (entry) =>
      set(({ undoStack }) => ({
        undoStack: undoStack.slice(0, undoStack.indexOf(entry)),
        scope: entry.scope,
      })),
  }))
}
