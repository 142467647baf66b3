import type { ExportFile } from '@/core/domain/device/fileSystem.types'
import {
  type ExportDestination,
  exportFile,
  type ExportOutcome,
} from '@/core/services/file.service'
import type { ServiceContext } from '@/core/services/service.context'
import { useDependencies } from '../providers/dependencies'
import { useOverlayStore } from '../store/stores'

interface ExportRequest {
  title: string
  message: string
  buildFile: (context: ServiceContext) => ExportFile | Promise<ExportFile>
}

/**
 * Asks where a file should go and sends it there. It runs outside the action queue, because the
 * system's sheets stay open for as long as the user likes.
 */
export function useFileExport(): (request: ExportRequest) => Promise<ExportOutcome | 'failed'> {
  const dependencies = useDependencies()
  const showDialog = useOverlayStore((state) => state.showDialog)
  const showMessage = useOverlayStore((state) => state.showMessage)

  return async ({ title, message, buildFile }) => {
    const destination = await showDialog<ExportDestination>({
      title,
      message,
      choices: [
        { value: 'shareSheet', label: 'Share' },
        { value: 'directory', label: 'Save to a folder' },
      ],
    })
    if (destination === null) return 'cancelled'

    try {
      const outcome = await exportFile(dependencies, await buildFile(dependencies), destination)
      if (outcome === 'saved') showMessage('File saved')
      if (outcome === 'unavailable') {
        showMessage('Sharing is not available. Choose “Save to a folder” instead.')
      }
      return outcome
    } catch {
      showMessage('Could not export, try again')
      return 'failed'
    }
  }
}
