import { useEffect, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { FormBinding } from './formBinding';

/**
 * Scrolls to the first invalid field after each submit. `fieldNames` is in
 * display order, and `contentRef` goes on the view that contains every field.
 */
export function useScrollToError<Values>(
  { errors, submitCount }: FormBinding<Values>,
  fieldNames: readonly (keyof Values)[],
) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const invalidFieldRef = useRef<View>(null);
  const prefersReducedMotion = useReducedMotion();
  const invalidFieldName = fieldNames.find(name => errors[name]);

  useEffect(() => {
    if (contentRef.current) {
      invalidFieldRef.current?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y, animated: !prefersReducedMotion }),
      );
    }
  }, [submitCount, prefersReducedMotion]);

  return {
    scrollRef,
    contentRef,
    getFieldRef: (name: keyof Values) =>
      name === invalidFieldName ? invalidFieldRef : undefined,
  };
}
