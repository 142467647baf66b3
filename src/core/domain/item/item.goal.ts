const MAX_UNREACHED_PROGRESS = 0.99

export function isGoalReached(
  actualMonthlyMinor: number | null,
  targetMonthlyMinor: number,
): boolean {
  return actualMonthlyMinor !== null && actualMonthlyMinor <= targetMonthlyMinor
}

/** Returns a fraction that is 1 only for a reached goal, also when shown as a whole percentage. */
export function calculateGoalProgress(
  actualMonthlyMinor: number | null,
  targetMonthlyMinor: number,
): number {
  if (actualMonthlyMinor === null) return 0
  if (isGoalReached(actualMonthlyMinor, targetMonthlyMinor)) return 1
  return Math.min(targetMonthlyMinor / actualMonthlyMinor, MAX_UNREACHED_PROGRESS)
}
