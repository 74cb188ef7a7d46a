import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { RootParamList } from './routes';

type AppNavigation = StackNavigationProp<RootParamList>;

/** For tabs and nested components. A stack screen receives the same object as a prop. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
