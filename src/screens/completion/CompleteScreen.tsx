import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Deferred } from '@/components/Deferred';
import { FallbackScreen } from '@/components/FallbackScreen';
import { useWorkOrder } from '@/hooks/useWorkOrder';
import type { RootScreenProps } from '@/navigation/routes';

import { CompletionForm } from './CompletionForm';

export function CompleteScreen({ route }: RootScreenProps<'Complete'>): ReactElement {
  const { t } = useTranslation();
  const query = useWorkOrder(route.params.workOrderId);
  if (!query.data) return <FallbackScreen title={t('completion.title')} query={query} />;
  // Each keystroke is saved, and so changes `detail`.
  return (
    <Deferred>
      <CompletionForm detail={query.data} />
    </Deferred>
  );
}
