export type EnqueueAction = <Output>(action: () => Promise<Output>) => Promise<Output>

/** Runs actions one at a time, so that each calculates from the result of the previous one. */
export function createActionQueue(): EnqueueAction {
  let lastSettlement: Promise<unknown> = Promise.resolve()

  return (action) => {
    const result = lastSettlement.then(action)
    // The caller receives the rejection through `result`; it must not stop later actions.
    lastSettlement = result.catch(() => undefined)
    return result
  }
}
