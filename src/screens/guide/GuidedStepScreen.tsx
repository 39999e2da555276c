import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/FallbackScreen';
import { useWorkOrder } from '@/hooks/useWorkOrder';
import type { RootScreenProps } from '@/navigation/routes';

import { StepPage } from './StepPage';
import { GuideProvider } from './useGuide';
import { StepFormProvider } from './useStepForm';

export function GuidedStepScreen({ route }: RootScreenProps<'GuidedStep'>): ReactElement {
  const { t } = useTranslation();
  const query = useWorkOrder(route.params.workOrderId);
  if (!query.data) return <FallbackScreen title={t('guide.title')} query={query} />;
  const detail = query.data.order.signOff ? { ...query.data, isReadOnly: true } : query.data;
  return (
    <GuideProvider detail={detail} params={route.params}>
      <StepFormProvider>
        <StepPage />
      </StepFormProvider>
    </GuideProvider>
  );
}
