import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { AppRoot } from '@/AppRoot'
import { createDeviceAdapters } from '@/infrastructure/device/deviceAdapters'
import { createRepository } from '@/infrastructure/storage/repository'

const dependencies = { ...createDeviceAdapters(), repository: createRepository(AsyncStorage) }

registerRootComponent(() => <AppRoot dependencies={dependencies} />)
