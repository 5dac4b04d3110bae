import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Droplets from 'lucide-react-native/icons/droplets';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { CardRow } from '../../components/common/CardRow';
import { EmptyState } from '../../components/common/EmptyState';
import {
  PlainScreen,
  plainScreenStyles,
} from '../../components/common/PlainScreen';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenFooter } from '../../components/common/ScreenFooter';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useRunAction } from '../../hooks/useRunAction';
import { reminderMessages } from '../../i18n/reminderMessages';
import { welcomeMessages } from '../../i18n/welcomeMessages';
import type { ScreenProps } from '../../navigation/routes';
import { createSettingsActions } from '../../store/settingsActions';
import { useActions } from '../../store/storeContext';

export const NotificationRequestScreen = ({
  navigation,
  route,
}: ScreenProps<'NotificationRequest'>): ReactNode => {
  const { updateSettings, requestNotificationPermission } = useActions(
    createSettingsActions,
  );
  const runAction = useRunAction();
  const messages = welcomeMessages.notifications;

  const finishOnboarding = async (): Promise<void> => {
    if (
      await runAction(() =>
        updateSettings({ ...route.params, onboarded: true }),
      )
    ) {
      navigation.popTo('Home');
    }
  };

  const handleAllow = async (): Promise<void> => {
    await runAction(requestNotificationPermission, {
      failure: reminderMessages.settingsFailed,
    });
    await finishOnboarding();
  };

  return (
    <PlainScreen>
      <ScrollContent>
        <EmptyState
          illustration="moon"
          title={messages.title}
          message={messages.message}
        />
        <RowGroup>
          <CardRow icon={CalendarDays} {...messages.sessions} />
          <CardRow icon={Droplets} {...messages.aftercare} />
          <CardRow icon={MoonStar} {...messages.quietHours} />
        </RowGroup>
      </ScrollContent>
      <ScreenFooter style={plainScreenStyles.footer}>
        <Button label={reminderMessages.off.allow} onPress={handleAllow} />
        <Button
          label={messages.decline}
          variant="text"
          onPress={finishOnboarding}
        />
      </ScreenFooter>
    </PlainScreen>
  );
};
