import { useServiceContext } from './useServiceContext';

export function useIsTechnician(): boolean {
  return useServiceContext().user.role === 'technician';
}
