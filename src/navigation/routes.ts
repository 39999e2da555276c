import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { CalibratedSensor } from '@/domain/calibration';

export type TabParamList = {
  WorkOrders: undefined;
  Devices: undefined;
  Reports: undefined;
  Settings: undefined;
};

interface WorkOrderParams {
  workOrderId: string;
}

interface DeviceChoiceParams extends WorkOrderParams {
  /** The chosen device is removed from the vehicle instead of linked to it. */
  isRemoval?: boolean;
}

export type RootStackParamList = {
  SignIn: undefined;
  SelfInstallDisabled: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Reauthenticate: undefined;
  Sync: undefined;
  ChangePassword: undefined;
  NewOrder: { previousOrderId: string } | undefined;
  OrderDetail: WorkOrderParams;
  EditVehicle: WorkOrderParams;
  AddDevice: DeviceChoiceParams;
  NewDevice: DeviceChoiceParams & { imei?: string };
  DeviceDetail: { deviceId: string };
  GuidedStep: WorkOrderParams & { stepId?: string };
  PhotoViewer: WorkOrderParams & { attachmentId: string };
  Configure: WorkOrderParams & { deviceId?: string };
  Calibration: WorkOrderParams & { deviceId: string; sensor: CalibratedSensor };
  Diagnostics: WorkOrderParams & { deviceId?: string };
  Complete: WorkOrderParams;
  FailedVisit: WorkOrderParams;
  Signature: WorkOrderParams;
  Confirmation: WorkOrderParams;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;
