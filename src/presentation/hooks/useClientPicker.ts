import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
  type RouteProp,
  type StackActionType,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** The parameter through which the picker returns its result to any route. */
type SelectionParams = { clientSelection?: { clientId?: string } };

type CallerRoute = RouteProp<Record<string, SelectionParams | undefined>>;

/** Returns the action that closes the screens above `callerRouteName` and selects `clientId` there. */
export function createClientSelectionAction(
  callerRouteName: string,
  clientId: string | undefined,
): StackActionType {
  const params: SelectionParams = { clientSelection: { clientId } };
  return StackActions.popTo(callerRouteName, params, { merge: true });
}

/** Returns the function that opens the picker above the current screen, which stays mounted with its draft. */
export function useClientPicker(
  selectedClientId: string | undefined,
  onSelect: (clientId: string | undefined) => void,
): () => void {
  const navigation = useNavigation();
  const route = useRoute<CallerRoute>();
  const selection = route.params?.clientSelection;
  const handleSelect = useEffectEvent(onSelect);

  useEffect(() => {
    if (selection) {
      handleSelect(selection.clientId);
      navigation.dispatch(
        CommonActions.setParams({ clientSelection: undefined }),
      );
    }
  }, [navigation, selection]);

  return () =>
    navigation.navigate('ClientPicker', {
      callerRouteName: route.name,
      selectedClientId,
    });
}
