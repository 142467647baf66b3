import { router } from 'expo-router'

export function openItem(itemId: string): void {
  router.navigate({ pathname: '/items/[id]', params: { id: itemId } })
}

/** Goes back, or to Items when a link opened the screen and there is no history. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

/** Initial values for the editor. The amounts are field text, not minor units. */
export type NewItemParams = Partial<Record<'price' | 'target' | 'categoryId', string>>

export function openNewItem(): void {
  router.navigate('/items/new')
}

export function replaceWithNewItem(params: NewItemParams): void {
  router.replace({ pathname: '/items/new', params })
}
