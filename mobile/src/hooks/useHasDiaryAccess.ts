import { useNavigationState } from '@react-navigation/native';

/** False in the locked and signed-out stacks, which hold only the emergency screens. */
export function useHasDiaryAccess(): boolean {
  return useNavigationState((state) => state.routeNames.includes('Tabs'));
}
