import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/FallbackScreen';
import { useWorkOrder } from '@/hooks/useWorkOrder';
import type { RootScreenProps } from '@/navigation/routes';

import { CompletionForm } from './CompletionForm';

export function CompleteScreen({ navigation, route }: RootScreenProps<'Complete'>): ReactElement {
  const { t } = useTranslation();
  const { workOrderId } = route.params;
  const query = useWorkOrder(workOrderId);
  const isCompleted = query.data?.order.progress === 'completed';

  useEffect(() => {
    if (!isCompleted) return;
    // Going back from the confirmation must not lead through the finished guide.
    const keptRoutes = navigation
      .getState()
      .routes.filter(({ name }) => name === 'Tabs' || name === 'OrderDetail')
      .map(({ key, name, params }) => ({ key, name, params }));
    navigation.reset({
      routes: [...keptRoutes, { name: 'Confirmation', params: { workOrderId } }],
    });
  }, [isCompleted, navigation, workOrderId]);

  if (!query.data) return <FallbackScreen title={t('completion.title')} query={query} />;
  return <CompletionForm detail={query.data} />;
}
