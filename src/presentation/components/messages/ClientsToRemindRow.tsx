import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { countClientsToRemind } from '../../../domain/messages/clientsToRemind';
import { contactMessages } from '../../i18n/contactMessages';
import { useAppState } from '../../store/storeContext';
import { colors } from '../../theme';
import { CardRow } from '../common/CardRow';

/** The footer of the artist's summary card. */
export const ClientsToRemindRow = (): ReactNode => {
  const navigation = useNavigation();
  const clientCount = useAppState(state =>
    countClientsToRemind(state.data.appointments, state.now),
  );
  return (
    <View style={styles.footer}>
      <CardRow
        icon={clientCount > 0 ? Send : CheckCheck}
        title={contactMessages.list.formatClientCount(clientCount)}
        onPress={() => navigation.navigate('ClientsToRemind')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { backgroundColor: colors.surfaceRaised },
});
