import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ReauthenticateScreen } from '@/screens/auth/ReauthenticateScreen';
import { SelfInstallDisabledScreen } from '@/screens/auth/SelfInstallDisabledScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { CalibrationScreen } from '@/screens/calibration/CalibrationScreen';
import { CompleteScreen } from '@/screens/completion/CompleteScreen';
import { ConfirmationScreen } from '@/screens/completion/ConfirmationScreen';
import { FailedVisitScreen } from '@/screens/completion/FailedVisitScreen';
import { SignatureScreen } from '@/screens/completion/SignatureScreen';
import { ConfigureScreen } from '@/screens/configure/ConfigureScreen';
import { AddDeviceScreen } from '@/screens/devices/AddDeviceScreen';
import { DeviceDetailScreen } from '@/screens/devices/DeviceDetailScreen';
import { NewDeviceScreen } from '@/screens/devices/NewDeviceScreen';
import { DiagnosticsScreen } from '@/screens/diagnostics/DiagnosticsScreen';
import { GuidedStepScreen } from '@/screens/guide/GuidedStepScreen';
import { PhotoViewerScreen } from '@/screens/guide/PhotoViewerScreen';
import { EditVehicleScreen } from '@/screens/orders/EditVehicleScreen';
import { NewOrderScreen } from '@/screens/orders/NewOrderScreen';
import { OrderDetailScreen } from '@/screens/orders/OrderDetailScreen';
import { ChangePasswordScreen } from '@/screens/settings/ChangePasswordScreen';
import { SyncScreen } from '@/screens/settings/SyncScreen';
import { useSessionStore } from '@/store/sessionStore';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

const signedInScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="Reauthenticate" component={ReauthenticateScreen} />
    <Stack.Screen name="Sync" component={SyncScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="NewOrder" component={NewOrderScreen} />
    <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
    <Stack.Screen name="EditVehicle" component={EditVehicleScreen} />
    <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
    <Stack.Screen name="NewDevice" component={NewDeviceScreen} />
    <Stack.Screen name="DeviceDetail" component={DeviceDetailScreen} />
    <Stack.Screen name="GuidedStep" component={GuidedStepScreen} />
    <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
    <Stack.Screen name="Configure" component={ConfigureScreen} />
    <Stack.Screen name="Calibration" component={CalibrationScreen} />
    <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
    <Stack.Screen name="Complete" component={CompleteScreen} />
    <Stack.Screen
      name="Signature"
      component={SignatureScreen}
      // A stroke that starts at the edge must not be taken for the back gesture.
      options={{ gestureEnabled: false }}
    />
    <Stack.Screen name="FailedVisit" component={FailedVisitScreen} />
    <Stack.Screen name="Confirmation" component={ConfirmationScreen} />
  </>
);

const screensByStatus = {
  restoring: <Stack.Screen name="SignIn" component={SignInScreen} />,
  signed_out: <Stack.Screen name="SignIn" component={SignInScreen} />,
  self_install_disabled: (
    <Stack.Screen name="SelfInstallDisabled" component={SelfInstallDisabledScreen} />
  ),
  signed_in: signedInScreens,
  expired: signedInScreens,
};

export function RootNavigator(): ReactElement {
  const status = useSessionStore((session) => session.status);
  // This stack animates in JavaScript, so the system's setting does not reach it.
  const animation = useReducedMotion() ? 'none' : undefined;
  return (
    <Stack.Navigator screenOptions={{ animation, headerShown: false, cardStyle: { flex: 1 } }}>
      {screensByStatus[status]}
    </Stack.Navigator>
  );
}
