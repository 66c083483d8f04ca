import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useSession } from '@/contexts/SessionContext';

/** From a screen outside the drawer, once `due`: drops every open screen for Home, or else the picker. */
export function useStartAfresh(due: boolean) {
  const navigation = useNavigation();
  const name = useSession().company ? '(drawer)' : 'companies';

  useEffect(() => {
    if (!due) return;
    // The destination exists only once the navigator has seen its guard open.
    const leaveIfOpen = () => {
      if (!navigation.getState()?.routeNames.some(route => route === name)) return;
      stopWaiting();
      navigation.dispatch({ type: 'RESET', payload: { routes: [{ name }] } });
    };
    const stopWaiting = navigation.addListener('state', leaveIfOpen);
    leaveIfOpen();
    return stopWaiting;
  }, [due, name, navigation]);
}
