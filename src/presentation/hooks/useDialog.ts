import { createContext, useContext } from 'react';
import type { ButtonVariant } from '../components/common/Button';

interface DialogText {
  title: string;
  message: string;
  cancelLabel?: string;
}

export interface DialogRequest<Value> extends DialogText {
  choices: { label: string; value: Value; variant?: ButtonVariant }[];
}

interface ConfirmationRequest extends DialogText {
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface OpenDialog {
  request: DialogRequest<unknown>;
  resolve: (choiceIndex?: number) => void;
}

interface Dialogs {
  /** Resolves with undefined if the user cancels. */
  askChoice<Value>(request: DialogRequest<Value>): Promise<Value | undefined>;
  askConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

export const DialogContext = createContext<
  ((dialog: OpenDialog) => void) | undefined
>(undefined);

export function useDialog(): Dialogs {
  const openDialog = useContext(DialogContext);
  if (!openDialog) {
    throw new Error('DialogContext has no provider');
  }

  const askChoice: Dialogs['askChoice'] = async request => {
    const choiceIndex = await new Promise<number | undefined>(resolve =>
      openDialog({ request, resolve }),
    );
    return choiceIndex === undefined
      ? undefined
      : request.choices[choiceIndex]?.value;
  };

  const askConfirmation: Dialogs['askConfirmation'] = async ({
    confirmLabel,
    isDestructive,
    ...text
  }) => {
    const variant = isDestructive ? 'destructive' : 'primary';
    return (
      (await askChoice({
        ...text,
        choices: [{ label: confirmLabel, value: true, variant }],
      })) ?? false
    );
  };

  return { askChoice, askConfirmation };
}
