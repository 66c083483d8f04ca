import * as Haptics from 'expo-haptics';

const { Success, Warning, Error: Failure } = Haptics.NotificationFeedbackType;

// A device without a motor rejects, and there is nothing to tell the user about that.
const feel = (effect: Promise<void>) => void effect.catch(() => undefined);

export const haptics = {
  select: () => feel(Haptics.selectionAsync()),
  tap: () => feel(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  succeed: () => feel(Haptics.notificationAsync(Success)),
  warn: () => feel(Haptics.notificationAsync(Warning)),
  fail: () => feel(Haptics.notificationAsync(Failure))
};
