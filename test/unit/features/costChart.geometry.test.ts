import {
  createChartScale,
  dropCrowdedTicks,
  findNearestPoint,
  toPolyline,
} from '@/features/items/detail/costChart.geometry'

const area = { left: 0, right: 100, top: 0, bottom: 50 }
const buildPoints = (...costs: number[]) =>
  costs.map((costMinor, monthIndex) => ({ monthIndex, costMinor }))

it.each([
  ['a falling cost', buildPoints(1200_00, 50_00), '0,0 100,50'],
  ['a cost that equals the target throughout', buildPoints(50_00, 50_00), '0,25 100,25'],
  ['a cost of 0', buildPoints(100_00, 0), '0,0 100,50'],
])('fits %s into the plot area', (_title, points, expectedPolyline) => {
  expect(toPolyline(points, createChartScale(points, 50_00, area))).toBe(expectedPolyline)
})

it('finds the point nearest to a touch', () => {
  const points = buildPoints(300_00, 200_00, 100_00)

  expect(findNearestPoint(points, createChartScale(points, 50_00, area), 60)?.costMinor).toBe(
    200_00,
  )
})

it('drops a tick that is too close to an earlier one', () => {
  expect(dropCrowdedTicks([50, 100, 55, 75], (value) => value, 10)).toEqual([50, 100, 75])
})
