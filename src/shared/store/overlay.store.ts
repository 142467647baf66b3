import { AccessibilityInfo, Keyboard } from 'react-native'
import { createStore, type StoreApi } from 'zustand'
import { durations } from '../theme/tokens'

interface MessageAction {
  label: string
  onPress: () => void
}

interface Message {
  id: number
  text: string
  action?: MessageAction
}

interface DialogChoice<Value extends string> {
  value: Value
  label: string
  isDestructive?: boolean
}

interface DialogOptions<Value extends string> {
  title: string
  message: string
  choices?: readonly DialogChoice<Value>[]
  /** Defaults to "Cancel", or to "OK" when there are no choices. */
  dismissLabel?: string
}

interface OpenDialog extends DialogOptions<string> {
  close: (value: string | null) => void
}

export interface OverlayState {
  message: Message | null
  dialog: OpenDialog | null
  openSheetCount: number
  showMessage: (text: string, action?: MessageAction) => void
  hideMessage: () => void
  /** Resolves to the chosen value, or to `null` when the dialog is dismissed. */
  showDialog: <Value extends string>(options: DialogOptions<Value>) => Promise<Value | null>
  /** Counts a sheet as open until the returned function is called. */
  registerSheet: () => () => void
}

export function createOverlayStore(): StoreApi<OverlayState> {
  let messageCount = 0
  let messageTimer: ReturnType<typeof setTimeout> | undefined

  return createStore<OverlayState>((set, get) => ({
    message: null,
    dialog: null,
    openSheetCount: 0,

    showMessage: (text, action) => {
      messageCount += 1
      set({ message: { id: messageCount, text, action } })
      AccessibilityInfo.announceForAccessibility(text)
      clearTimeout(messageTimer)
      messageTimer = setTimeout(
        get().hideMessage,
        action ? durations.messageWithAction : durations.message,
      )
    },

    hideMessage: () => set({ message: null }),

    showDialog: (options) =>
      new Promise((resolve) => {
        get().dialog?.close(null)
        Keyboard.dismiss()
        const close = (value: string | null): void => {
          set({ dialog: null })
          resolve(options.choices?.find((choice) => choice.value === value)?.value ?? null)
        }
        set({ dialog: { ...options, close } })
      }),

    registerSheet: () => {
      set({ openSheetCount: get().openSheetCount + 1 })
      return () => set({ openSheetCount: get().openSheetCount - 1 })
    },
  }))
}
