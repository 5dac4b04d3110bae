import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { ADD_BUTTON_CLEARANCE } from './AddButton';
import { KeyboardClearance } from './KeyboardClearance';
import { contentStyles } from './ScrollContent';

/** In viewport heights: the visible one, one above and one below. */
export const LIST_WINDOW_SIZE = 3;

export interface ListProps<Item> extends FlatListProps<Item> {
  hasAddButton?: boolean;
}

/** The virtualised body of a screen. Items are keyed by their `id`. */
export const List = <Item,>({
  hasAddButton = false,
  contentContainerStyle,
  ...listProps
}: ListProps<Item>): ReactNode => {
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  return (
    <KeyboardClearance>
      <FlatList
        ref={listRef}
        windowSize={LIST_WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...listProps}
        contentContainerStyle={[
          contentStyles.padded,
          hasAddButton && styles.clearance,
          contentContainerStyle,
        ]}
      />
    </KeyboardClearance>
  );
};

const styles = StyleSheet.create({
  clearance: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
