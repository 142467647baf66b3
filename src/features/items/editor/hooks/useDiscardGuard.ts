import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect, useState } from 'react'
import { useConfirmDiscard } from '@/shared/hooks/useConfirm'

interface DiscardGuard {
  /** True from the call of `leaveScreen`, while the screen can still receive a second tap. */
  isLeaving: boolean
  /** Lifts the guard and then calls `navigate`, for use after a save or a delete. */
  leaveScreen: (navigate: () => void) => void
}

/** Asks before any navigation, including the back gesture, discards an edited form. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation()
  const confirmDiscard = useConfirmDiscard()
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null)

  usePreventRemove(isDirty && exit === null, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action)
    })
  })

  useEffect(() => {
    exit?.navigate()
  }, [exit])

  return { isLeaving: exit !== null, leaveScreen: (navigate) => setExit({ navigate }) }
}
