import { useNavigation } from '@react-navigation/native';
import { showSuccess } from '@/services/feedback';

/** Returns a function that confirms a save and leaves the screen, unless she has left it already. */
export function useCloseWithSuccess(message: string): () => void {
  const navigation = useNavigation();
  return () => {
    showSuccess(message);
    if (navigation.isFocused()) navigation.goBack();
  };
}
