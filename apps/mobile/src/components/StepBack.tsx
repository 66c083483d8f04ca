import { Stack, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * For a screen of several steps. While there is a step before this one, Android's Back goes there,
 * and iOS's swipe, which could only leave the whole screen, is off.
 */
export function StepBack({ onBack }: { onBack: (() => void) | undefined }) {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return;
      const listening = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => listening.remove();
    }, [onBack])
  );
  return <Stack.Screen options={{ gestureEnabled: !onBack }} />;
}
