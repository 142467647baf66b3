import { registerRootComponent } from 'expo'
import { Platform } from 'react-native'
import { createBrowserPreview } from './browser/createBrowserPreview'
import { createPhoneApp } from './createPhoneApp'

registerRootComponent(Platform.OS === 'web' ? createBrowserPreview() : createPhoneApp())
