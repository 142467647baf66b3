import { type Settings, settingsSchema } from '../domain/settings/settings.schema'
import { getCurrentMonth, type ServiceContext } from './service.context'
import { validateChange } from './validateChange'

export async function updateSettings(
  { repository }: ServiceContext,
  patch: Partial<Settings>,
): Promise<void> {
  const settings = validateChange(settingsSchema, { ...repository.getSettings(), ...patch })
  await repository.saveChanges({ settings })
}

export async function recordOpenedMonth(context: ServiceContext): Promise<void> {
  const currentMonth = getCurrentMonth(context)
  if (context.repository.getSettings().lastOpenedMonth === currentMonth) return
  await updateSettings(context, { lastOpenedMonth: currentMonth })
}
