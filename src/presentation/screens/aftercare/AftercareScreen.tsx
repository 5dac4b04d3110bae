import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { AftercareOverview } from '../../components/aftercare/AftercareOverview';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { aftercareMessages } from '../../i18n/aftercareMessages';
import { commonMessages } from '../../i18n/commonMessages';
import { libraryMessages } from '../../i18n/libraryMessages';

export const AftercareScreen = (): ReactNode => {
  const navigation = useNavigation();
  const headerActions = (
    <>
      <IconButton
        icon={Search}
        label={libraryMessages.search}
        onPress={() => navigation.navigate('ArticleSearch')}
      />
      <IconButton
        icon={Plus}
        label={aftercareMessages.newPlan}
        onPress={() => navigation.navigate('StartPlan', {})}
      />
    </>
  );

  return (
    <Screen
      title={commonMessages.tabs.Aftercare}
      variant="tab"
      headerActions={headerActions}
    >
      <AftercareOverview />
    </Screen>
  );
};
