import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { AppButton } from '../controls/AppButton'
import { ScreenLayout } from '../layout/ScreenLayout'
import { StatusView } from './StatusView'

interface NotFoundScreenProps {
  title: string
  message: string
}

export function NotFoundScreen(statusProps: NotFoundScreenProps): ReactNode {
  return (
    <ScreenLayout>
      <StatusView icon="tag-off-outline" {...statusProps}>
        <AppButton label="Go to Items" onPress={() => router.dismissTo('/')} />
      </StatusView>
    </ScreenLayout>
  )
}
