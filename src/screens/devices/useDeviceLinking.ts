import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { DeviceSummary } from '@/database/queries/deviceSearch';
import { isModelSupported } from '@/domain/deviceModels';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { type RootNavigation, useRootNavigation } from '@/navigation/useRootNavigation';
import { linkDevice } from '@/services/devices/deviceLinks';
import { removeDevice } from '@/services/devices/deviceRemovals';
import type { OrderDetail } from '@/services/orders/orderDetail';

interface LinkRequest {
  device: DeviceSummary;
  isRelink: boolean;
  isRemoval: boolean;
  isUnsupportedModel: boolean;
}

export interface DeviceLinking {
  /** Links at once, or sets `unconfirmedRequest`. `acceptedModel` needs no confirmation. */
  requestLink: (device: DeviceSummary, acceptedModel?: string) => void;
  unconfirmedRequest: LinkRequest | null;
  confirmLink: (request: LinkRequest) => void;
  cancelLink: () => void;
  isLinking: boolean;
  error: Error | null;
}

/** Pops every screen down to the one that opened Add device. */
export function leaveLinkScreens(navigation: RootNavigation): void {
  const { routes } = navigation.getState();
  const origin = routes.findLast(({ name }) => name !== 'AddDevice' && name !== 'NewDevice');
  if (origin) navigation.dispatch(StackActions.popTo(origin.name, origin.params));
}

/** With `isRemoval`, the requested device goes to van stock, which the guide's step can change. */
export function useDeviceLinking(
  { order, template, devices }: OrderDetail,
  isRemoval = false,
): DeviceLinking {
  const navigation = useRootNavigation();
  const linking = useServiceMutation(linkDevice);
  const removal = useServiceMutation(removeDevice);
  const [unconfirmedRequest, setUnconfirmedRequest] = useState<LinkRequest | null>(null);

  function finishLink(): void {
    setUnconfirmedRequest(null);
    leaveLinkScreens(navigation);
  }

  function confirmLink({ device, isRelink }: LinkRequest): void {
    const reference = { workOrderId: order.id, deviceId: device.id };
    const options = { onSuccess: finishLink };
    if (isRemoval) removal.mutate({ ...reference, disposition: 'van_stock' }, options);
    else linking.mutate({ ...reference, isRelinkConfirmed: isRelink }, options);
  }

  function requestLink(device: DeviceSummary, acceptedModel?: string): void {
    Keyboard.dismiss();
    if (!isRemoval && devices.some(({ id }) => id === device.id)) return finishLink();
    const { model, vehicleId } = device;
    const request = {
      device,
      isRelink: vehicleId !== null && vehicleId !== order.vehicleId,
      isRemoval,
      isUnsupportedModel:
        !isRemoval && model !== acceptedModel && !isModelSupported(model, template),
    };
    if (request.isRelink || request.isUnsupportedModel) setUnconfirmedRequest(request);
    else confirmLink(request);
  }

  function cancelLink(): void {
    setUnconfirmedRequest(null);
    linking.reset();
  }

  const { isPending: isLinking, error } = isRemoval ? removal : linking;
  return { requestLink, unconfirmedRequest, confirmLink, cancelLink, isLinking, error };
}
