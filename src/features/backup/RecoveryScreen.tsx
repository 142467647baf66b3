import type { ReactNode } from 'react'
import { buildRawDataFile } from '@/core/services/backup.service'
import { writeInitialData } from '@/core/services/startup.service'
import { ActionRow } from '@/shared/components/controls/ActionRow'
import { AppButton } from '@/shared/components/controls/AppButton'
import { TextButton } from '@/shared/components/controls/TextButton'
import { StatusView } from '@/shared/components/feedback/StatusView'
import { RowGroup } from '@/shared/components/layout/RowGroup'
import { ScreenLayout } from '@/shared/components/layout/ScreenLayout'
import { useFileExport } from '@/shared/hooks/useFileExport'
import { useAppStore, useOverlayStore } from '@/shared/store/stores'
import { EraseDataRow } from './components/EraseDataRow'
import { ImportBackupRow } from './components/ImportBackupRow'
import { RestoreSnapshotRow } from './components/RestoreSnapshotRow'
import { useReplaceData } from './hooks/useReplaceData'

/** Replaces the app when its data did not open. Nothing is written until the user chooses. */
export function RecoveryScreen(): ReactNode {
  const isMissing = useAppStore((state) => state.status === 'missing')
  return <ScreenLayout>{isMissing ? <MissingDataView /> : <UnreadableDataView />}</ScreenLayout>
}

function MissingDataView(): ReactNode {
  const replaceData = useReplaceData()
  return (
    <StatusView
      icon="history"
      title="Could not open your data"
      message="Your items are missing, but this phone still has an earlier copy of them."
    >
      <RetryButton />
      <RowGroup>
        <RestoreSnapshotRow />
        <ImportBackupRow />
      </RowGroup>
      <TextButton label="Start with no items" onPress={() => replaceData(writeInitialData)} />
    </StatusView>
  )
}

function UnreadableDataView(): ReactNode {
  const isNewerFormat = useAppStore((state) => state.status === 'newerFormat')
  const exportFile = useFileExport()
  const cause = isNewerFormat
    ? 'It was saved by a newer version of Wellused. Update the app to open it.'
    : 'Part of it could not be read.'

  function exportRawData(): void {
    void exportFile({
      title: 'Export raw data',
      message:
        'This file holds everything that is stored, exactly as it is. It cannot be imported, but your items can be recovered from it by hand.',
      buildFile: buildRawDataFile,
    })
  }

  return (
    <StatusView
      icon="database-alert-outline"
      title="Could not open your data"
      message={`${cause} Nothing has been changed.`}
    >
      <RetryButton />
      <RowGroup>
        <RestoreSnapshotRow />
        <ImportBackupRow />
        <ActionRow icon="export-variant" label="Export raw data" onPress={exportRawData} />
        <EraseDataRow />
      </RowGroup>
    </StatusView>
  )
}

function RetryButton(): ReactNode {
  const openData = useAppStore((state) => state.openData)
  const showMessage = useOverlayStore((state) => state.showMessage)

  async function retryOpening(): Promise<void> {
    showMessage((await openData()) === 'ready' ? 'Your data is back' : 'It still does not open')
  }

  return <AppButton label="Try again" onPress={retryOpening} />
}
