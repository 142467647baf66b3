/** `fail` makes one disk operation fail. `kill` ends the process before it, so none follows. */
export type FaultKind = 'fail' | 'kill'

export interface FaultInjector {
  /** Counts a disk operation and returns whether it may take effect. */
  admitOperation: () => boolean
  /** Sets the fault for the operation that follows `skippedCount` further ones. */
  scheduleFault: (kind: FaultKind, skippedCount: number) => void
  hasFired: () => boolean
}

export function createFaultInjector(): FaultInjector {
  let kind: FaultKind = 'fail'
  let countdown = Infinity

  return {
    admitOperation() {
      countdown -= 1
      return kind === 'kill' ? countdown >= 0 : countdown !== -1
    },
    scheduleFault(faultKind, skippedCount) {
      kind = faultKind
      countdown = skippedCount
    },
    hasFired: () => countdown < 0,
  }
}
