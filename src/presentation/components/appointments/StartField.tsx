import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  combineDateAndTime,
  getLocalDate,
  getLocalTime,
} from '../../../domain/common/dates';
import type { Instant } from '../../../domain/entities/time';
import type { FieldBinding } from '../../hooks/useEditorForm';
import { appointmentMessages } from '../../i18n/appointmentMessages';
import { useAppState } from '../../store/storeContext';
import { spacing } from '../../theme';
import { DateButton } from '../common/DateButton';
import { Field } from '../common/Field';
import { TimeButton } from '../common/TimeButton';

interface StartFieldProps extends FieldBinding<Instant> {
  isInitiallyOpen: boolean;
  children: ReactNode;
}

export const StartField = ({
  value,
  onChange,
  error,
  isInitiallyOpen,
  children,
}: StartFieldProps): ReactNode => {
  const today = useAppState(state => state.today);
  const messages = appointmentMessages.editor;
  const date = getLocalDate(value);
  const time = getLocalTime(value);
  const isInvalid = error !== undefined;

  return (
    <Field label={messages.start} error={error}>
      <View style={styles.row}>
        <DateButton
          label={messages.date}
          value={date}
          minDate={today}
          hasSessionDots
          isInvalid={isInvalid}
          isInitiallyOpen={isInitiallyOpen}
          onChange={newDate => onChange(combineDateAndTime(newDate, time))}
        />
        <View>
          <TimeButton
            label={messages.time}
            value={time}
            isInvalid={isInvalid}
            onChange={newTime => onChange(combineDateAndTime(date, newTime))}
          />
        </View>
      </View>
      {children}
    </Field>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.controlGap },
});
