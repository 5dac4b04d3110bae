import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRunAction } from '../../hooks/useRunAction';
import { settingsMessages } from '../../i18n/settingsMessages';
import { createSettingsActions } from '../../store/settingsActions';
import { useActions, useAppState } from '../../store/storeContext';
import { AppText } from '../common/AppText';
import { FieldMessage } from '../common/FieldMessage';
import { Section } from '../common/Section';
import { TimeButton } from '../common/TimeButton';
import { OffsetChips } from '../reminders/OffsetChips';

export const ReminderSettings = (): ReactNode => {
  const { defaultOffsetsMin, quietStart, quietEnd } = useAppState(
    state => state.data.settings,
  );
  const { updateSettings, toggleDefaultOffset } = useActions(
    createSettingsActions,
  );
  const runAction = useRunAction();

  return (
    <>
      <Section title={settingsMessages.defaultOffsets}>
        <OffsetChips
          offsetsMin={defaultOffsetsMin}
          onToggle={offsetMin =>
            runAction(() => toggleDefaultOffset(offsetMin))
          }
        />
        <FieldMessage text={settingsMessages.defaultOffsetsHint} />
      </Section>
      <Section title={settingsMessages.quietHours}>
        <View style={styles.timeRange}>
          <TimeButton
            label={settingsMessages.quietStart}
            value={quietStart}
            onChange={time =>
              runAction(() => updateSettings({ quietStart: time }))
            }
          />
          <AppText color="textSecondary">
            {settingsMessages.quietRangeSeparator}
          </AppText>
          <TimeButton
            label={settingsMessages.quietEnd}
            value={quietEnd}
            onChange={time =>
              runAction(() => updateSettings({ quietEnd: time }))
            }
          />
        </View>
        <FieldMessage
          text={
            quietStart === quietEnd
              ? settingsMessages.quietHoursOffHint
              : settingsMessages.quietHoursHint
          }
        />
      </Section>
    </>
  );
};

const styles = StyleSheet.create({
  timeRange: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
});
