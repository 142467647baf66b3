import { TextInput } from 'react-native'

/** Closes the gaps between react-native-web and a phone that would distort the preview. */
export function installBrowserShims(): void {
  // BottomSheetTextInput calls this on blur, and react-native-web lacks it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null })

  // A phone draws no focus ring around a text input.
  const style = document.createElement('style')
  style.textContent = 'input, textarea { outline: none }'
  document.head.append(style)
}
