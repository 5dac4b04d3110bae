import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMessageDraft } from '../../hooks/useMessageDraft';
import { contactMessages } from '../../i18n/contactMessages';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { FormContent } from '../common/FormContent';
import { Screen } from '../common/Screen';
import { TextField } from '../common/TextField';
import { RecipientCard } from './RecipientCard';

interface MessageComposerProps {
  title: string;
  initialText: string;
  /** The recipient, whose name and contact note appear above the text. */
  clientId?: string;
  /** Appears in the footer once the text has been shared or copied. */
  followUpAction?: ReactNode;
}

/** A modal screen on which the user edits a text, then shares or copies it. */
export const MessageComposer = ({
  title,
  initialText,
  clientId,
  followUpAction,
}: MessageComposerProps): ReactNode => {
  const draft = useMessageDraft(initialText);
  const messages = contactMessages.composer;

  const footer = (
    <>
      {draft.isExported && followUpAction}
      <ButtonRow>
        <Button
          label={messages.copy}
          icon={Copy}
          variant="secondary"
          onPress={draft.copyText}
        />
        <Button
          label={messages.share}
          icon={Share}
          variant={draft.isExported && followUpAction ? 'secondary' : 'primary'}
          isBusy={draft.isSharing}
          onPress={draft.shareText}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen title={title} variant="modal">
      <FormContent footer={footer}>
        <RecipientCard clientId={clientId} />
        <TextField
          label={messages.text}
          hint={messages.hint}
          multiline
          style={styles.input}
          {...draft.textBinding}
        />
      </FormContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  input: { minHeight: 380 },
});
