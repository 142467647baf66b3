import { useOverlayStore } from '../store/stores'

interface ConfirmOptions {
  title: string
  message: string
  confirmLabel: string
  dismissLabel?: string
  isDestructive?: boolean
}

export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const showDialog = useOverlayStore((state) => state.showDialog)

  return async ({ confirmLabel, isDestructive, ...options }) => {
    const choices = [{ value: 'confirm', label: confirmLabel, isDestructive }]
    return (await showDialog({ ...options, choices })) !== null
  }
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm()
  return () =>
    confirm({
      title: 'Discard changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      dismissLabel: 'Keep editing',
      isDestructive: true,
    })
}
