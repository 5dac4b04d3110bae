import { useNavigation } from '@react-navigation/native';
import PenTool from 'lucide-react-native/icons/pen-tool';
import X from 'lucide-react-native/icons/x';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findById } from '../../../domain/common/records';
import type { FieldBinding } from '../../hooks/useEditorForm';
import { usePickerResult } from '../../hooks/usePickerResult';
import { ideaMessages } from '../../i18n/ideaMessages';
import { useAppState } from '../../store/storeContext';
import { Card } from '../common/Card';
import { Field } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { PickerButton } from '../common/PickerButton';
import { IdeaRow } from './IdeaRow';

const messages = ideaMessages.link;

export const IdeaField = ({
  value,
  onChange,
}: FieldBinding<string | undefined>): ReactNode => {
  const navigation = useNavigation();
  const ideas = useAppState(state => state.data.ideas);
  usePickerResult('idea', onChange);
  if (ideas.length === 0) {
    return null;
  }

  const idea = findById(ideas, value);
  const openPicker = (): void =>
    navigation.navigate('IdeaPicker', { selectedIdeaId: value });

  return (
    <Field label={messages.label}>
      {idea ? (
        <Card hasPadding={false} style={styles.card}>
          <View style={styles.idea}>
            <IdeaRow
              idea={idea}
              label={`${messages.label}, ${idea.title}`}
              hasChevron={false}
              onPress={openPicker}
            />
          </View>
          <IconButton
            icon={X}
            label={messages.remove}
            color="textSecondary"
            size={18}
            onPress={() => onChange(undefined)}
          />
        </Card>
      ) : (
        <PickerButton
          label={messages.label}
          icon={PenTool}
          placeholder={messages.choose}
          onPress={openPicker}
        />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  idea: { flex: 1 },
});
