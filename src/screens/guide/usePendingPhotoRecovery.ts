import { useEffect } from 'react';

import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { recoverPendingPhoto } from '@/services/attachments/photos';

/** Returns the user to where they were if Android killed the app while the camera was open. */
export function usePendingPhotoRecovery(): void {
  const navigation = useRootNavigation();
  const { mutate: recoverPhoto, data: request } = useServiceMutation(recoverPendingPhoto);

  useEffect(() => recoverPhoto(), [recoverPhoto]);

  useEffect(() => {
    if (!request) return;
    const { workOrderId, stepId } = request;
    navigation.navigate('OrderDetail', { workOrderId });
    if (stepId !== null) navigation.navigate('GuidedStep', { workOrderId, stepId });
  }, [navigation, request]);
}
