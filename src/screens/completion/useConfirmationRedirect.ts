import { useEffect, useState } from 'react';

import type { WorkOrder } from '@/database/schema/workOrders';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { openConfirmation } from './resetStack';

/** Waits for the cached `order` to change, since the confirmation leaves an unfinished one. */
export function useConfirmationRedirect({ id, progress, signOff }: WorkOrder): void {
  const navigation = useRootNavigation();
  const [wasSignedOff] = useState(signOff !== null);
  const hasOutcome = progress === 'completed' || (signOff !== null && !wasSignedOff);

  useEffect(() => {
    if (hasOutcome) openConfirmation(navigation, id);
  }, [hasOutcome, id, navigation]);
}
