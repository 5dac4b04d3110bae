import type { ReactNode, Ref } from 'react';
import {
  AccessibilityInfo,
  type AccessibilityProps,
  type PressableProps,
} from 'react-native';
import DraggableFlatList, {
  type DraggableFlatListProps,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import type { Identified } from '../../../domain/common/records';
import { ideaMessages } from '../../i18n/ideaMessages';

/** Settles in about 220 ms. The default spring delays `onDragEnd` by 800 ms. */
const DROP_SPRING = {
  mass: 0.4,
  stiffness: 500,
  damping: 30,
  energyThreshold: 1e-4,
};

/** Exceeds the platforms' touch slop, so that a swipe scrolls unless an item is lifted. */
const DRAG_ACTIVATION_DISTANCE = 20;

const LONG_PRESS_DELAY_MS = 250;

const MOVE_ACTIONS = [
  { name: 'moveUp', label: ideaMessages.order.moveUp, indexOffset: -1 },
  { name: 'moveDown', label: ideaMessages.order.moveDown, indexOffset: 1 },
];

export interface ReorderControls {
  index: number;
  isDragging: boolean;
  startDrag: () => void;
  /** Gives the item's main control its long press and its Move up and Move down actions. */
  touchableProps: Omit<PressableProps, 'style'>;
}

interface ReorderableListProps<Item>
  extends Omit<
    DraggableFlatListProps<Item>,
    'data' | 'renderItem' | 'keyExtractor'
  > {
  ref?: Ref<FlatList<Item>>;
  items: readonly Item[];
  renderItem: (item: Item, controls: ReorderControls) => ReactNode;
  /** Must reorder `items` synchronously, or the dropped item jumps back. */
  onMove: (item: Item, toIndex: number) => void;
}

export const ReorderableList = <Item extends Identified>({
  items,
  renderItem,
  onMove,
  ...listProps
}: ReorderableListProps<Item>): ReactNode => {
  const getAccessibilityProps = (
    item: Item,
    index: number,
  ): AccessibilityProps => {
    const actions = MOVE_ACTIONS.filter(
      ({ indexOffset }) => items[index + indexOffset],
    );
    return {
      accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
      onAccessibilityAction({ nativeEvent }) {
        const action = actions.find(
          ({ name }) => name === nativeEvent.actionName,
        );
        if (action) {
          const toIndex = index + action.indexOffset;
          onMove(item, toIndex);
          AccessibilityInfo.announceForAccessibility(
            ideaMessages.order.formatMoved(toIndex, items.length),
          );
        }
      },
    };
  };

  return (
    <DraggableFlatList
      {...listProps}
      data={items.slice()}
      keyExtractor={item => item.id}
      animationConfig={DROP_SPRING}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item, drag, isActive }) => {
        const index = items.indexOf(item);
        return renderItem(item, {
          index,
          isDragging: isActive,
          startDrag: drag,
          touchableProps: {
            ...getAccessibilityProps(item, index),
            onLongPress: drag,
            delayLongPress: LONG_PRESS_DELAY_MS,
          },
        });
      }}
      onDragEnd={({ from, to }) => {
        const item = items[from];
        if (item && from !== to) {
          onMove(item, to);
        }
      }}
    />
  );
};
