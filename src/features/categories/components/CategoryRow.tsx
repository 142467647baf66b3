import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useReorderableDrag } from 'react-native-reorderable-list'
import type { Category } from '@/core/domain/category/category.schema'
import { CategoryAvatar } from '@/shared/components/category/CategoryAvatar'
import { TouchTarget } from '@/shared/components/controls/TouchTarget'
import { SplitRow } from '@/shared/components/layout/SplitRow'
import { AppIcon } from '@/shared/components/text/AppIcon'
import { AppText } from '@/shared/components/text/AppText'
import { formatCount } from '@/shared/format/phrases'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { sizes, spacing } from '@/shared/theme/tokens'
import { useCategoryItemCount } from '../hooks/useCategoryItemCount'

const MOVE_UP = { name: 'moveUp', label: 'Move up' }
const MOVE_DOWN = { name: 'moveDown', label: 'Move down' }

interface CategoryRowProps {
  category: Category
  canMoveUp: boolean
  canMoveDown: boolean
  onMove: (offset: number) => void
  onEdit: () => void
}

export function CategoryRow({
  category,
  canMoveUp,
  canMoveDown,
  onMove,
  onEdit,
}: CategoryRowProps): ReactNode {
  const styles = useStyles()
  const startDrag = useReorderableDrag()
  const itemCountText = formatCount(useCategoryItemCount(category.id), 'item')

  return (
    <View style={styles.row}>
      <TouchTarget
        label={`${category.name}, ${itemCountText}`}
        accessibilityActions={[
          ...(canMoveUp ? [MOVE_UP] : []),
          ...(canMoveDown ? [MOVE_DOWN] : []),
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === MOVE_UP.name ? -1 : 1)
        }
        onPress={onEdit}
        onLongPress={startDrag}
        style={styles.button}
      >
        <CategoryAvatar category={category} />
        <SplitRow style={styles.texts}>
          <AppText variant="bodyBold">{category.name}</AppText>
          <AppText variant="label" color="secondaryText">
            {itemCountText}
          </AppText>
        </SplitRow>
      </TouchTarget>
      {/* Hidden from screen readers, which use the row's move actions. */}
      <Pressable
        aria-hidden
        testID={`drag-handle-${category.name}`}
        onPressIn={startDrag}
        style={styles.handle}
      >
        <AppIcon name="drag-horizontal-variant" size={24} />
      </Pressable>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.background,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md - 2,
  },
  texts: { flex: 1 },
  handle: { alignItems: 'flex-end', justifyContent: 'center', width: sizes.touchTarget },
}))
