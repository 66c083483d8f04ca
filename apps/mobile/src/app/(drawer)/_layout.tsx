export { CompanyDrawer as default } from '@/screens/navigation/CompanyDrawer';
export { CrashScreen as ErrorBoundary } from '@/screens/navigation/CrashScreen';
