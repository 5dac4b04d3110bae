import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
  type RouteProp,
  type StackActionType,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** What each picker screen returns. */
interface PickerValues {
  client: string | undefined;
  idea: string;
  currency: string;
}

type PickerName = keyof PickerValues;
type PickerResults = { [Name in PickerName]?: { value: PickerValues[Name] } };
type CallerRoute = RouteProp<
  Record<string, { pickerResults?: PickerResults } | undefined>
>;

/** Returns the action that closes the screens above `callerRouteName` and passes `value` to it. */
export function createPickerResultAction<Name extends PickerName>(
  callerRouteName: string,
  pickerName: Name,
  value: PickerValues[Name],
): StackActionType {
  return StackActions.popTo(
    callerRouteName,
    { pickerResults: { [pickerName]: { value } } },
    { merge: true },
  );
}

/** Receives the choice from a picker screen above the current one, which stays mounted with its draft. */
export function usePickerResult<Name extends PickerName>(
  pickerName: Name,
  onPick: (value: PickerValues[Name]) => void,
): void {
  const navigation = useNavigation();
  const results: PickerResults =
    useRoute<CallerRoute>().params?.pickerResults ?? {};
  const result = results[pickerName];
  const handlePick = useEffectEvent(onPick);

  useEffect(() => {
    if (result) {
      handlePick(result.value);
      navigation.dispatch(
        CommonActions.setParams({ pickerResults: undefined }),
      );
    }
  }, [navigation, result]);
}
