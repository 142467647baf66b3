import { palette } from './palette'

/** The WCAG 2 contrast ratio of two `#RRGGBB` colours, from 1 to 21. */
export function calculateContrast(firstColor: string, secondColor: string): number {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

/** White or near-black, whichever contrasts more with `backgroundColor`. */
export function selectIconColor(backgroundColor: string): string {
  const lightContrast = calculateContrast(backgroundColor, palette.white)
  const darkContrast = calculateContrast(backgroundColor, palette.slate[950])
  return lightContrast >= darkContrast ? palette.white : palette.slate[950]
}

function calculateLuminance(color: string): number {
  const readChannel = (offset: number): number => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  }
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5)
}
