import { calculateGoalProgress } from '@/core/domain/item/item.goal'

it.each([
  [null, 0],
  [200_00, 0.25],
  [50_01, 0.99],
  [50_00, 1],
  [10_00, 1],
  [0, 1],
])('calculates the progress of cost %s toward 5000 as %d', (costMinor, expectedProgress) => {
  expect(calculateGoalProgress(costMinor, 50_00)).toBe(expectedProgress)
})
