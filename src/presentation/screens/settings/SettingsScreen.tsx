import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { BackupRows } from '../../components/backup/BackupRows';
import { CardRow } from '../../components/common/CardRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { CurrencyRow } from '../../components/payments/CurrencyRow';
import { ReminderBanner } from '../../components/reminders/ReminderBanner';
import { ReminderSettings } from '../../components/settings/ReminderSettings';
import { RoleRow } from '../../components/settings/RoleRow';
import { TextSettingRow } from '../../components/settings/TextSettingRow';
import { commonMessages } from '../../i18n/commonMessages';
import { settingsMessages } from '../../i18n/settingsMessages';
import { selectIsArtist } from '../../store/appState';
import { useAppState } from '../../store/storeContext';

export const SettingsScreen = (): ReactNode => {
  const navigation = useNavigation();
  const isArtist = useAppState(selectIsArtist);
  return (
    <Screen title={commonMessages.tabs.Settings} variant="tab">
      <ScrollContent>
        <ReminderBanner />
        <Section title={settingsMessages.profileSection}>
          <RowGroup>
            <RoleRow />
            <TextSettingRow name="displayName" />
            <CurrencyRow />
          </RowGroup>
        </Section>
        {isArtist && (
          <Section title={settingsMessages.clientSection}>
            <RowGroup>
              <TextSettingRow name="messageFooterText" />
              <TextSettingRow name="aftercareInstructions" />
            </RowGroup>
          </Section>
        )}
        <ReminderSettings />
        <Section title={settingsMessages.dataSection}>
          <BackupRows />
        </Section>
        <Section title={settingsMessages.aboutSection}>
          <RowGroup>
            <CardRow
              icon={ShieldCheck}
              {...settingsMessages.privacy}
              onPress={() => navigation.navigate('Privacy')}
            />
            <CardRow
              icon={BookOpen}
              {...settingsMessages.sources}
              onPress={() => navigation.navigate('Sources')}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
};
