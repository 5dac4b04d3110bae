import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { spacing } from '../theme';

export const InvalidFieldsContext = createContext<Set<View> | undefined>(
  undefined,
);

interface ErrorScrollTargets {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
  invalidFields: Set<View>;
}

/** Returns a ref whose view is in the enclosing editor's `invalidFields` while `isInvalid` is true. */
export function useInvalidFieldRef(isInvalid: boolean): RefObject<View | null> {
  const invalidFields = useContext(InvalidFieldsContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const view = viewRef.current;
    if (!isInvalid || !view) {
      return undefined;
    }
    invalidFields?.add(view);
    return () => {
      invalidFields?.delete(view);
    };
  }, [invalidFields, isInvalid]);
  return viewRef;
}

function measureTop(field: View, content: View): Promise<number> {
  return new Promise(resolve =>
    field.measureLayout(content, (_left, top) => resolve(top)),
  );
}

/** Scrolls to the topmost invalid field whenever `rejectedSubmitCount` changes. */
export function useScrollToFirstError(
  rejectedSubmitCount: number,
): ErrorScrollTargets {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  useEffect(() => {
    const content = contentRef.current;
    if (content && invalidFields.size > 0) {
      void Promise.all(
        [...invalidFields].map(field => measureTop(field, content)),
      ).then(tops =>
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, Math.min(...tops) - spacing.fieldGap),
        }),
      );
    }
  }, [invalidFields, rejectedSubmitCount]);

  return { scrollViewRef, contentRef, invalidFields };
}
