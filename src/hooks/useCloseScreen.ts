import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back once, even if it is called again during the transition. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  };
}
