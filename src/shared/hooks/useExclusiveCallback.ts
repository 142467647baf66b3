import { useRef } from 'react'

/** Wraps `callback` so that a call is ignored while another is pending: a double tap runs once. */
export function useExclusiveCallback<Parameters extends unknown[]>(
  callback: (...parameters: Parameters) => Promise<unknown>,
): (...parameters: Parameters) => Promise<void> {
  const isPendingRef = useRef(false)

  return async (...parameters) => {
    if (isPendingRef.current) return
    isPendingRef.current = true
    try {
      await callback(...parameters)
    } finally {
      isPendingRef.current = false
    }
  }
}
