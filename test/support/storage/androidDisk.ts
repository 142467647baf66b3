import { sumBy } from '@/core/domain/common/collection'
import { runNatively, type SimulatedDisk } from './simulatedDisk'

const MEGABYTE = 1024 * 1024
const MAX_READABLE_ROW_BYTES = 2 * MEGABYTE

/** AsyncStorage on Android: one SQLite database, in which each call is a transaction. */
export function createAndroidDisk(databaseMegabytes = 64): SimulatedDisk {
  let rows = new Map<string, string>()

  function readRow(key: string): [string, string | null] {
    const value = rows.get(key) ?? null
    if (Buffer.byteLength(value ?? '') > MAX_READABLE_ROW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow')
    }
    return [key, value]
  }

  function commitRows(newRows: Map<string, string>): void {
    const byteCount = sumBy([...newRows.values()], (value) => Buffer.byteLength(value))
    if (byteCount > databaseMegabytes * MEGABYTE) throw new Error('SQLITE_FULL')
    rows = newRows
  }

  return {
    openStore(faults) {
      const runTransaction = <Output>(operation: () => Output) =>
        runNatively(() => {
          if (!faults.admitOperation()) throw new Error('SQLITE_IOERR')
          return operation()
        })

      return {
        getAllKeys: () => runTransaction(() => [...rows.keys()]),
        multiGet: (keys) => runTransaction(() => keys.map(readRow)),
        multiSet: (pairs) => runTransaction(() => commitRows(new Map([...rows, ...pairs]))),
        multiRemove: (keys) =>
          runTransaction(() =>
            commitRows(new Map([...rows].filter(([key]) => !keys.includes(key)))),
          ),
      }
    },
  }
}
