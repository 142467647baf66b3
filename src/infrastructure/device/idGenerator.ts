// Hermes has no `crypto`. This polyfill must load before uuid.
import 'react-native-get-random-values'
import { v4 } from 'uuid'

export function generateUuid(): string {
  return v4()
}
