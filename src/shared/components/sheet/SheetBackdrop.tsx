import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet'
import { type ReactNode, useContext } from 'react'
import { SheetContext } from './sheet.context'

const OPEN_INDEX = 0
const CLOSED_INDEX = -1

export function SheetBackdrop(backdropProps: BottomSheetBackdropProps): ReactNode {
  const requestGuardedClose = useContext(SheetContext)?.requestGuardedClose
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      accessibilityRole="none"
      appearsOnIndex={OPEN_INDEX}
      disappearsOnIndex={CLOSED_INDEX}
      pressBehavior={requestGuardedClose ? OPEN_INDEX : 'close'}
      onPress={requestGuardedClose}
    />
  )
}
