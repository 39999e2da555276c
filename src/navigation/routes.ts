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

export type RootStackParamList = {
  SignIn: undefined;
  SelfInstallDisabled: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Reauthenticate: undefined;
  Sync: undefined;
  ChangePassword: undefined;
  NewOrder: undefined;
  OrderDetail: WorkOrderParams;
  EditVehicle: WorkOrderParams;
  AddDevice: WorkOrderParams;
  NewDevice: WorkOrderParams & { imei?: string };
  DeviceDetail: { deviceId: string };
  GuidedStep: WorkOrderParams & { stepId?: string };
  PhotoViewer: WorkOrderParams & { attachmentId: string };
  Configure: WorkOrderParams & { deviceId?: string };
  Calibration: WorkOrderParams & { deviceId: string; sensor: CalibratedSensor };
  Diagnostics: WorkOrderParams & { deviceId?: string };
  Complete: WorkOrderParams;
  Signature: WorkOrderParams;
  Confirmation: WorkOrderParams;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;
