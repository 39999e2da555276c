import { memo, type ReactElement } from 'react';

import { Screen } from '@/components/Screen';

import { StepBody } from './StepBody';
import { StepFooter } from './StepFooter';
import { StepHeader } from './StepHeader';
import { useStepScroll } from './useStepScroll';

/** Renders once, because its scroll view is slow to update. Its parts read the guide's contexts. */
export const StepPage = memo(function StepPage(): ReactElement {
  const { scrollRef, recordOffset, scrollToInput, scrollToTop } = useStepScroll();
  return (
    <Screen
      header={<StepHeader />}
      footer={<StepFooter onInvalidInput={scrollToInput} />}
      scrollRef={scrollRef}
    >
      <StepBody onStepChange={scrollToTop} onInputLayout={recordOffset} />
    </Screen>
  );
});
