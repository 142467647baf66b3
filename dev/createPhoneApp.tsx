import AsyncStorage from '@react-native-async-storage/async-storage'
import { reloadAppAsync } from 'expo'
import type { ComponentType } from 'react'
import { Alert, DevSettings } from 'react-native'
import { AppRoot } from '@/AppRoot'
import { getCurrentDate } from '@/core/services/service.context'
import { createDeviceAdapters } from '@/infrastructure/device/deviceAdapters'
import { createRepository } from '@/infrastructure/storage/repository'
import { buildSampleDataset } from './datasets/sampleDataset'

/** The app on the real device adapters, with "Load sample data" in the dev menu. */
export function createPhoneApp(): ComponentType {
  const dependencies = { ...createDeviceAdapters(), repository: createRepository(AsyncStorage) }

  async function loadSampleData(): Promise<void> {
    await dependencies.repository.replaceAll(buildSampleDataset(getCurrentDate(dependencies)))
    await reloadAppAsync()
  }

  DevSettings.addMenuItem('Load sample data', () => {
    Alert.alert('Load sample data?', 'It replaces all data in this copy of the app.', [
      { text: 'Cancel', style: 'cancel' },
      { text: 'Replace', style: 'destructive', onPress: () => void loadSampleData() },
    ])
  })

  return function PhoneApp() {
    return <AppRoot dependencies={dependencies} />
  }
}
