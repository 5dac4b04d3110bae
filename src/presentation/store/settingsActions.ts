import { toggleValue } from '../../domain/common/toggleValue';
import type { Settings } from '../../domain/entities/settings';
import type { AppStore } from './appStore';

interface SettingsActions {
  updateSettings(changes: Partial<Settings>): Promise<void>;
  toggleDefaultOffset(offsetMin: number): Promise<void>;
  requestNotificationPermission(): Promise<void>;
}

export function createSettingsActions({
  commitUpdate,
  rebuildReminders,
  services,
}: AppStore): SettingsActions {
  function commitSettings(
    getChanges: (settings: Settings) => Partial<Settings>,
  ): Promise<void> {
    return commitUpdate(data => ({
      ...data,
      settings: { ...data.settings, ...getChanges(data.settings) },
    }));
  }

  return {
    updateSettings: changes => commitSettings(() => changes),

    toggleDefaultOffset: offsetMin =>
      commitSettings(({ defaultOffsetsMin }) => ({
        defaultOffsetsMin: toggleValue(defaultOffsetsMin, offsetMin),
      })),

    async requestNotificationPermission() {
      await services.reminderScheduler.requestPermission();
      await rebuildReminders();
    },
  };
}
