import type { ReactNode } from 'react'
import { BackupReminder } from '@/features/backup/components/BackupReminder'
import { ReviewScreen } from '@/features/review/ReviewScreen'

export default function ReviewRoute(): ReactNode {
  return <ReviewScreen backupReminder={<BackupReminder />} />
}
