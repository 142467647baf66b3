import * as fc from 'fast-check'
import { type ColorRole, darkColors, lightColors } from '@/shared/theme/colors'
import { calculateContrast, selectIconColor } from '@/shared/theme/contrast'
import { SEEDED } from '@test/support/arbitraries'

const SURFACES = ['background', 'surface', 'surfaceVariant'] as const

const BACKGROUNDS_BY_TEXT_COLOR: [ColorRole, ColorRole[]][] = [
  // A review card is tinted with `successContainer` or `hairline`.
  ['text', [...SURFACES, 'successContainer', 'hairline']],
  ['secondaryText', [...SURFACES, 'successContainer', 'hairline', 'warningContainer']],
  ['primary', [...SURFACES, 'primaryContainer', 'warningContainer']],
  ['success', [...SURFACES, 'successContainer']],
  ['warning', [...SURFACES, 'warningContainer']],
  ['error', [...SURFACES, 'errorContainer']],
  ['onAccent', ['primary', 'success', 'secondaryText']],
]

const TEXT_PAIRS = BACKGROUNDS_BY_TEXT_COLOR.flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background] as const),
)

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('has a contrast of at least 4.5 for %s on %s', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5)
  })

  it.each(SURFACES)('has a contrast of at least 3 for outline on %s', (surface) => {
    expect(calculateContrast(colors.outline, colors[surface])).toBeGreaterThanOrEqual(3)
  })
})

it('calculates the contrast of black and white as 21', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21)
})

it('selects an icon colour with a contrast above 4 on any category colour', () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), (value) => {
      const color = `#${value.toString(16).padStart(6, '0')}`
      expect(calculateContrast(color, selectIconColor(color))).toBeGreaterThan(4)
    }),
    SEEDED,
  )
})
