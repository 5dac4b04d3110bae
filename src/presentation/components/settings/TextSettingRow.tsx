import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { TEXT_SETTINGS, type TextSettingName } from '../../forms/textSettings';
import { settingsMessages } from '../../i18n/settingsMessages';
import { useAppState } from '../../store/storeContext';
import { CardRow } from '../common/CardRow';

interface TextSettingRowProps {
  name: TextSettingName;
}

export const TextSettingRow = ({ name }: TextSettingRowProps): ReactNode => {
  const navigation = useNavigation();
  const text = useAppState(state => state.data.settings[name]);
  return (
    <CardRow
      icon={TEXT_SETTINGS[name].icon}
      title={settingsMessages.texts[name].label}
      subtitle={text ?? settingsMessages.notSet}
      subtitleLineCount={2}
      onPress={() => navigation.navigate('TextSetting', { name })}
    />
  );
};
