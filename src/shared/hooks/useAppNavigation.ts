import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RouteParams } from '../types/navigation';

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}

/** For asynchronous results: it does nothing if another screen has the focus by then. */
export function useCloseScreen(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
