import { type Ref, useMemo, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

// Requirement ids are slugs, so none can equal this key.
export const ACTION_KEY = '#action';

/** An `inputKey` is a requirement's id or `ACTION_KEY`. */
export interface StepScroll {
  scrollRef: Ref<KeyboardAwareScrollViewRef>;
  recordOffset: (stepId: string, inputKey: string, offset: number) => void;
  scrollToInput: (stepId: string, inputKey: string) => void;
  scrollToTop: () => void;
}

export function useStepScroll(): StepScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsets = useRef(new Map<string, number>());
  return useMemo(
    () => ({
      scrollRef,
      recordOffset: (stepId, inputKey, offset) =>
        offsets.current.set(`${stepId}/${inputKey}`, offset),
      scrollToInput: (stepId, inputKey) =>
        scrollRef.current?.scrollTo({ y: offsets.current.get(`${stepId}/${inputKey}`) }),
      scrollToTop: () => scrollRef.current?.scrollTo({ y: 0, animated: false }),
    }),
    [],
  );
}
