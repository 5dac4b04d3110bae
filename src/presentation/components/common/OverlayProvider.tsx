import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NotifierRoot } from 'react-native-notifier';
import { DialogContext, type OpenDialog } from '../../hooks/useDialog';
import { OverlayCountContext } from '../../hooks/useModalOverlay';
import { Dialog } from './Dialog';

/** Draws sheets, the dialog and notices above `children`. */
export const OverlayProvider = ({ children }: PropsWithChildren): ReactNode => {
  const [overlayCount, setOverlayCount] = useState(0);
  const [dialog, setDialog] = useState<OpenDialog>();

  const handleDialogClose = (choiceIndex?: number): void => {
    setDialog(undefined);
    dialog?.resolve(choiceIndex);
  };

  return (
    <OverlayCountContext value={setOverlayCount}>
      <DialogContext value={setDialog}>
        <BottomSheetModalProvider>
          <View
            aria-hidden={overlayCount > 0}
            collapsable={false}
            style={styles.content}
          >
            {children}
          </View>
        </BottomSheetModalProvider>
        {dialog && (
          <Dialog
            key={dialog.request.title}
            {...dialog.request}
            onClose={handleDialogClose}
          />
        )}
        {/* The library keeps the last notice off screen, so `showNotice` announces its text instead. */}
        <View aria-hidden style={styles.notices}>
          <NotifierRoot />
        </View>
      </DialogContext>
    </OverlayCountContext>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
  notices: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
