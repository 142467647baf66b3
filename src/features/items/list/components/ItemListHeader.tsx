import { router, useIsFocused } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import { IconAction } from '@/shared/components/controls/IconAction'
import { AppTextInput } from '@/shared/components/form/AppTextInput'
import { HeaderBar, ScreenHeader } from '@/shared/components/layout/ScreenHeader'
import { useBackButton } from '@/shared/hooks/useBackButton'
import { useItemListStore } from '@/shared/store/stores'
import { spacing } from '@/shared/theme/tokens'

export function ItemListHeader({ canSearch }: { canSearch: boolean }): ReactNode {
  const searchText = useItemListStore((state) => state.filter.searchText)
  const updateFilter = useItemListStore((state) => state.updateFilter)
  const [isSearchOpen, setIsSearchOpen] = useState(false)
  const isSearching = canSearch && isSearchOpen

  function closeSearch(): void {
    updateFilter({ searchText: '' })
    setIsSearchOpen(false)
  }

  useBackButton(useIsFocused() && isSearching, closeSearch)

  if (isSearching) {
    return (
      <HeaderBar>
        <AppTextInput
          label="Search items"
          placeholder="Search names and notes"
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          value={searchText}
          onChangeText={(text) => updateFilter({ searchText: text })}
          style={styles.searchInput}
        />
        <IconAction icon="close" label="Close search" onPress={closeSearch} />
      </HeaderBar>
    )
  }
  return (
    <ScreenHeader title="Items">
      {canSearch && (
        <IconAction icon="magnify" label="Search" onPress={() => setIsSearchOpen(true)} />
      )}
      <IconAction
        icon="cog-outline"
        label="Settings"
        onPress={() => router.navigate('/settings')}
      />
    </ScreenHeader>
  )
}

const styles = StyleSheet.create({
  searchInput: { flex: 1, minWidth: 0, marginLeft: spacing.md },
})
