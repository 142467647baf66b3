export { StreakRankingScreen as default } from '@/features/statistics/StreakRankingScreen'
