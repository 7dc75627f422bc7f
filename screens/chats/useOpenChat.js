import { useNavigation } from '@react-navigation/native';

export function useOpenChat() {
  const navigation = useNavigation();
  return ({ id }) => navigation.navigate('Chat', { chatId: id });
}
