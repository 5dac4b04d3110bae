import Bell from 'lucide-react-native/icons/bell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileArchive from 'lucide-react-native/icons/file-archive';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { LogoCard } from '../../components/backup/LogoCard';
import { AppText } from '../../components/common/AppText';
import { CardRow } from '../../components/common/CardRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { privacyMessages } from '../../i18n/privacyMessages';
import { settingsMessages } from '../../i18n/settingsMessages';

export const PrivacyScreen = (): ReactNode => (
  <Screen title={settingsMessages.privacy.title}>
    <ScrollContent>
      <LogoCard>
        <AppText role="heading" variant="headline">
          {privacyMessages.headline}
        </AppText>
        <AppText variant="metadata" color="textSecondary">
          {privacyMessages.introduction}
        </AppText>
      </LogoCard>
      <Section title={privacyMessages.storedSection}>
        <RowGroup>
          <CardRow icon={Smartphone} {...privacyMessages.records} />
          <CardRow icon={MapPinOff} {...privacyMessages.images} />
          <CardRow icon={CloudOff} {...privacyMessages.cloudBackup} />
        </RowGroup>
      </Section>
      <Section title={privacyMessages.sharedSection}>
        <RowGroup>
          <CardRow icon={Share} {...privacyMessages.sharing} />
          <CardRow icon={FileArchive} {...privacyMessages.exports} />
        </RowGroup>
      </Section>
      <Section title={privacyMessages.controlSection}>
        <RowGroup>
          <CardRow icon={Bell} {...privacyMessages.reminders} />
          <CardRow icon={Trash} {...privacyMessages.deletion} />
        </RowGroup>
      </Section>
    </ScrollContent>
  </Screen>
);
