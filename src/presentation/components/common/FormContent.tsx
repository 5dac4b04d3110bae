import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import { ScreenFooter } from './ScreenFooter';
import { contentStyles } from './ScrollContent';

/** Leaves room for a field's border and error message below the caret. */
const CARET_MARGIN = 48;

interface FormContentProps {
  footer: ReactNode;
  footerStyle?: StyleProp<ViewStyle>;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  contentRef?: Ref<View>;
  children: ReactNode;
}

/** Keeps the focused field and `footer` above the keyboard. */
export const FormContent = ({
  footer,
  footerStyle,
  scrollViewRef,
  contentRef,
  children,
}: FormContentProps): ReactNode => {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[contentStyles.padded, styles.fields]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      <ScreenFooter
        style={footerStyle}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </ScreenFooter>
    </>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.fieldGap },
});
