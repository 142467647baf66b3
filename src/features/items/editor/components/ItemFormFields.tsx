import type { ReactNode } from 'react'
import { Controller, useFormState, useWatch } from 'react-hook-form'
import { ITEM_TYPE_OPTIONS } from '@/core/domain/item/item.labels'
import { CategoryField } from '@/shared/components/category/CategoryField'
import { SegmentedChoice } from '@/shared/components/controls/SegmentedChoice'
import { AmountField } from '@/shared/components/form/AmountField'
import { DateField } from '@/shared/components/form/DateField'
import { toFieldProps } from '@/shared/components/form/field.props'
import { FormScrollView } from '@/shared/components/form/FormScrollView'
import { TextField } from '@/shared/components/form/TextField'
import { IntervalField } from '../../components/IntervalField'
import type { ItemControlProps } from '../hooks/useItemForm'
import { MonthlyFeeHint } from './MonthlyFeeHint'
import { TargetField } from './TargetField'

interface ItemFormFieldsProps extends ItemControlProps {
  /** Further fields, shown before the note. */
  children?: ReactNode
}

export function ItemFormFields({ control, children }: ItemFormFieldsProps): ReactNode {
  const { submitCount } = useFormState({ control })
  const [type, intervalText] = useWatch({ control, name: ['type', 'billingIntervalMonths'] })
  const isSubscription = type === 'subscription'
  const feeLabel = intervalText === '1' ? 'Monthly fee' : 'Fee'

  return (
    <FormScrollView submitCount={submitCount}>
      <Controller
        control={control}
        name="type"
        render={(field) => <SegmentedChoice options={ITEM_TYPE_OPTIONS} {...toFieldProps(field)} />}
      />
      <Controller
        control={control}
        name="priceMinor"
        render={(field) => (
          <AmountField
            isMainFigure
            label={isSubscription ? feeLabel : 'Price'}
            {...toFieldProps(field)}
          />
        )}
      />
      <Controller
        control={control}
        name="name"
        render={(field) => (
          <TextField label="Name" placeholder="What is it?" {...toFieldProps(field)} />
        )}
      />
      <Controller
        control={control}
        name="categoryId"
        render={(field) => <CategoryField {...toFieldProps(field)} />}
      />
      {isSubscription && (
        <Controller
          control={control}
          name="billingIntervalMonths"
          render={(field) => (
            <IntervalField {...toFieldProps(field)}>
              <MonthlyFeeHint control={control} />
            </IntervalField>
          )}
        />
      )}
      <Controller
        control={control}
        name="startDate"
        rules={{ deps: 'endDate' }}
        render={(field) => (
          <DateField
            label={isSubscription ? 'Start date' : 'Purchase date'}
            {...toFieldProps(field)}
          />
        )}
      />
      {isSubscription && (
        <Controller
          control={control}
          name="endDate"
          render={(field) => (
            <DateField
              label="End date (optional)"
              onClear={() => field.field.onChange(null)}
              {...toFieldProps(field)}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="targetMonthlyMinor"
        render={(field) => <TargetField control={control} type={type} {...toFieldProps(field)} />}
      />
      {children}
      <Controller
        control={control}
        name="note"
        render={(field) => (
          <TextField
            label="Note (optional)"
            placeholder="Add a note"
            multiline
            {...toFieldProps(field)}
          />
        )}
      />
    </FormScrollView>
  )
}
