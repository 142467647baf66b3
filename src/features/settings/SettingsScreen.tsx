import Constants from 'expo-constants'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { ActionRow } from '@/shared/components/controls/ActionRow'
import { SegmentedChoice } from '@/shared/components/controls/SegmentedChoice'
import { SwitchRow } from '@/shared/components/controls/SwitchRow'
import { GroupHeading, RowGroup } from '@/shared/components/layout/RowGroup'
import { ScreenHeader } from '@/shared/components/layout/ScreenHeader'
import { ScreenLayout } from '@/shared/components/layout/ScreenLayout'
import { ScrollContent } from '@/shared/components/layout/ScrollContent'
import { AppText } from '@/shared/components/text/AppText'
import { useUpdateSettings } from '@/shared/hooks/useUpdateSettings'
import { useAppStore } from '@/shared/store/stores'
import { spacing } from '@/shared/theme/tokens'
import { CurrencyRow } from './components/CurrencyRow'
import { LocaleRow } from './components/LocaleRow'

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const

interface SettingsScreenProps {
  /** The rows of "Your data". The route supplies them, because they belong to other features. */
  children: ReactNode
}

export function SettingsScreen({ children }: SettingsScreenProps): ReactNode {
  const settings = useAppStore((state) => state.data.settings)
  const categoryCount = useAppStore((state) => state.data.categories.length)
  const updateSettings = useUpdateSettings()

  return (
    <ScreenLayout header={<ScreenHeader title="Settings" leading="back" />}>
      <ScrollContent>
        <GroupHeading>Theme</GroupHeading>
        <SegmentedChoice
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
        <GroupHeading>Preferences</GroupHeading>
        <RowGroup>
          <CurrencyRow />
          <LocaleRow />
          <SwitchRow
            icon="vibrate"
            label="Haptics"
            value={settings.haptics}
            onChange={(haptics) => updateSettings({ haptics })}
          />
          <ActionRow
            icon="shape-outline"
            label="Manage categories"
            value={String(categoryCount)}
            onPress={() => router.navigate('/categories')}
          />
        </RowGroup>
        <GroupHeading>Your data</GroupHeading>
        <RowGroup>{children}</RowGroup>
        <AppText variant="label" color="secondaryText" align="center" style={styles.footnote}>
          Everything stays on this phone. To move to a new one, export a backup and import it there.
        </AppText>
        <AppText variant="label" color="secondaryText" align="center" style={styles.footnote}>
          Wellused {Constants.expoConfig?.version}
        </AppText>
      </ScrollContent>
    </ScreenLayout>
  )
}

const styles = StyleSheet.create({
  footnote: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
})
