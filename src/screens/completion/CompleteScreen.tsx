import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/FallbackScreen';
import { useWorkOrder } from '@/hooks/useWorkOrder';
import type { RootScreenProps } from '@/navigation/routes';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { CompletionForm } from './CompletionForm';
import { openConfirmation } from './resetStack';

export function CompleteScreen({ route }: RootScreenProps<'Complete'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { workOrderId } = route.params;
  const query = useWorkOrder(workOrderId);
  const isCompleted = query.data?.order.progress === 'completed';

  useEffect(() => {
    if (isCompleted) openConfirmation(navigation, workOrderId);
  }, [isCompleted, navigation, workOrderId]);

  if (!query.data) return <FallbackScreen title={t('completion.title')} query={query} />;
  return <CompletionForm detail={query.data} />;
}
