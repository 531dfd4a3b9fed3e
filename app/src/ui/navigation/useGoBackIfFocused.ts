import { useAppNavigation } from './routes';

/** For the end of an asynchronous action, by which time the user may have left the screen. */
export function useGoBackIfFocused(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
