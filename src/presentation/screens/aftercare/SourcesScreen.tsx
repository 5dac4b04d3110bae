import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { SOURCES } from '../../../data/content/library';
import { SourceRows } from '../../components/aftercare/SourceRows';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { libraryMessages } from '../../i18n/libraryMessages';
import { settingsMessages } from '../../i18n/settingsMessages';

export const SourcesScreen = (): ReactNode => (
  <Screen title={settingsMessages.sources.title}>
    <ScrollContent>
      <Banner icon={Info} {...libraryMessages.review} />
      <AppText color="textSecondary">{libraryMessages.method}</AppText>
      <Section title={libraryMessages.allSourcesSection}>
        <SourceRows sources={SOURCES} />
      </Section>
    </ScrollContent>
  </Screen>
);
