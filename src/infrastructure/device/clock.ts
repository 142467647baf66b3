import type { Clock } from '@/core/domain/device/device.types'

export const systemClock: Clock = { getCurrentTime: () => new Date() }
