import * as goalRules from '@/core/domain/item/item.goal'
import { buildItem, buildItems } from '@test/support/builders'
import { recordCommit, renderApp } from '@test/support/renderApp'
import { flushAsyncWork, openTab, swipeCard } from '@test/support/userEvents'

it('commits no React render during a drag', async () => {
  await renderApp({ items: buildItems(2) }, '/review')
  await flushAsyncWork(5000)
  recordCommit.mockClear()

  await swipeCard('Item 1', 100)

  expect(recordCommit).not.toHaveBeenCalled()
})

it("renders only the answered item's card in Items again", async () => {
  await renderApp({ items: [buildItem({ targetMonthlyMinor: 1_00 }), ...buildItems(3)] })
  await openTab('Review')
  // Each render of a card calculates its progress, and the target tells the cards apart.
  const calculateProgress = jest.spyOn(goalRules, 'calculateGoalProgress')

  await swipeCard('Road bike', 300)
  await openTab('Items')

  expect(calculateProgress.mock.calls).toEqual([[1200_00, 1_00]])
})
