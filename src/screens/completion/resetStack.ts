import type { RootStackParamList } from '@/navigation/routes';
import type { RootNavigation } from '@/navigation/useRootNavigation';

type RouteName = keyof RootStackParamList;

function resetStack<Name extends RouteName>(
  navigation: RootNavigation,
  keptNames: RouteName[],
  route: { name: Name; params: RootStackParamList[Name] },
): void {
  const keptRoutes = navigation
    .getState()
    .routes.filter(({ name }) => keptNames.includes(name))
    .map(({ key, name, params }) => ({ key, name, params }));
  navigation.reset({ routes: [...keptRoutes, route] });
}

/** Going back from the confirmation must not lead through the finished guide. */
export function openConfirmation(navigation: RootNavigation, workOrderId: string): void {
  resetStack(navigation, ['Tabs', 'OrderDetail'], {
    name: 'Confirmation',
    params: { workOrderId },
  });
}

export function openNextOrder(navigation: RootNavigation, workOrderId: string): void {
  resetStack(navigation, ['Tabs'], { name: 'OrderDetail', params: { workOrderId } });
}

export function openNextOrderForm(navigation: RootNavigation, previousOrderId: string): void {
  resetStack(navigation, ['Tabs'], { name: 'NewOrder', params: { previousOrderId } });
}
