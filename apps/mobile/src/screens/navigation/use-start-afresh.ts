import { router } from 'expo-router';
import { useEffect } from 'react';
import { useSession } from '@/contexts/SessionContext';

/**
 * From a screen outside the drawer, once `due`: drops every open screen for Home, or else the picker.
 * It is an effect because the destination exists only after the render that opens its guard.
 */
export function useStartAfresh(due: boolean) {
  const destination = useSession().company ? '/' : '/companies';
  useEffect(() => {
    if (!due) return;
    // Each of these acts on one stack: first the one around the drawer, then the one inside it.
    if (router.canDismiss()) router.dismissAll();
    router.dismissTo(destination);
  }, [due, destination]);
}
