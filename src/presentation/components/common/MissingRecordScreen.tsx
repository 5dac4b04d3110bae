import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { Screen } from './Screen';

interface MissingRecordScreenProps {
  title: string;
}

/** Replaces a screen whose record has been deleted, and goes back as soon as it is on top of the stack. */
export const MissingRecordScreen = ({
  title,
}: MissingRecordScreenProps): ReactNode => {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return <Screen title={title} />;
};
