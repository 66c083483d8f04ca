export { BlurView } from 'expo-blur';
export { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
