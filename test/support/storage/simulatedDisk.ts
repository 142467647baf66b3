import type { KeyValueStore } from '@/infrastructure/storage/keyValueStore'
import type { FaultInjector } from './faults'

/** Storage that outlives a process. Each `openStore` call is a new process with its own memory. */
export interface SimulatedDisk {
  openStore: (faults: FaultInjector) => KeyValueStore
}

/** Runs `operation` asynchronously, as a native module does, and turns a throw into a rejection. */
export function runNatively<Output>(operation: () => Output): Promise<Output> {
  return Promise.resolve().then(operation)
}
