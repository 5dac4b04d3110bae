import { useNavigation, useRoute } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useClient } from '../../hooks/useClient';
import { useClientHistory } from '../../hooks/useClientHistory';
import type { FieldBinding } from '../../hooks/useEditorForm';
import { usePickerResult } from '../../hooks/usePickerResult';
import { clientMessages } from '../../i18n/clientMessages';
import { Field } from '../common/Field';
import { FieldMessage } from '../common/FieldMessage';
import { PickerButton } from '../common/PickerButton';

/** A screen can contain only one, because the selection returns through the screen's route. */
export const ClientField = ({
  value,
  onChange,
  error,
}: FieldBinding<string | undefined>): ReactNode => {
  const client = useClient(value);
  const history = useClientHistory(client);
  const navigation = useNavigation();
  const route = useRoute();
  usePickerResult('client', onChange);

  const openPicker = (): void =>
    navigation.navigate('ClientPicker', {
      callerRouteName: route.name,
      selectedClientId: value,
    });

  return (
    <Field label={clientMessages.client} error={error}>
      <PickerButton
        label={clientMessages.client}
        icon={User}
        value={client?.name}
        placeholder={clientMessages.picker.title}
        isInvalid={error !== undefined}
        onPress={openPicker}
      />
      {history !== undefined && (
        <FieldMessage
          text={history}
          tone={client?.noShowCount ? 'warning' : 'hint'}
        />
      )}
    </Field>
  );
};
