import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react'
import { View } from 'react-native'
import { Divider } from 'react-native-paper'

export function RowDivider(): ReactNode {
  return <Divider bold />
}

export function DividedRows({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </View>
  )
}
