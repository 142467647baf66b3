export { BreakEvenCalculatorScreen as default } from '@/features/statistics/BreakEvenCalculatorScreen'
