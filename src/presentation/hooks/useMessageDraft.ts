import { useState } from 'react';
import { showNotice } from '../components/common/Notice';
import { MESSAGE_SCHEMA } from '../forms/messageForm';
import { validateForm } from '../forms/validateForm';
import { contactMessages } from '../i18n/contactMessages';
import { useServices } from '../store/storeContext';
import { useDiscardGuard } from './useDiscardGuard';
import type { FieldBinding } from './useEditorForm';
import { useRunAction, type ActionNotices } from './useRunAction';

interface MessageDraft {
  textBinding: FieldBinding<string>;
  isSharing: boolean;
  /** True once a text was copied or given to the share sheet, which does not prove that it was sent. */
  isExported: boolean;
  shareText(): void;
  copyText(): void;
}

/** Holds an editable text, and asks before the screen closes with edits that were not exported. */
export function useMessageDraft(initialText: string): MessageDraft {
  const { shareSheet, clipboard } = useServices();
  const runAction = useRunAction();
  const [text = initialText, setText] = useState<string>();
  const [exportedText, setExportedText] = useState<string>();
  const [isSharing, setIsSharing] = useState(false);
  const error = validateForm(MESSAGE_SCHEMA, { text }).text;
  const messages = contactMessages.composer;
  useDiscardGuard(text !== initialText && text !== exportedText);

  async function exportText(
    action: () => Promise<unknown>,
    notices: ActionNotices,
  ): Promise<void> {
    if (error) {
      // The field's own error can be below the visible part of a long text.
      showNotice(error, 'error');
    } else if (await runAction(action, notices)) {
      setExportedText(text);
    }
  }

  return {
    textBinding: { value: text, onChange: setText, error },
    isSharing,
    isExported: exportedText !== undefined,

    async shareText() {
      setIsSharing(true);
      await exportText(() => shareSheet.openShareSheet({ message: text }), {
        failure: messages.shareFailed,
      });
      setIsSharing(false);
    },

    copyText: () =>
      exportText(() => clipboard.copyText(text), {
        success: messages.copied,
        failure: messages.copyFailed,
      }),
  };
}
