export { PreviousMonthsScreen as default } from '@/features/review/PreviousMonthsScreen'
