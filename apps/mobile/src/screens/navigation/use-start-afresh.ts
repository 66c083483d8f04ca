import { useNavigation } from 'expo-router';
import { sessionState } from '@/api/session';

/** From a screen outside the drawer: drops every open screen, and opens Home or else the picker. */
export function useStartAfresh() {
  const navigation = useNavigation();
  return () => {
    const name = sessionState.get().company ? '(drawer)' : 'companies';
    navigation.dispatch({ type: 'RESET', payload: { routes: [{ name }] } });
  };
}
