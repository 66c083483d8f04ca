export { AppFrame as default } from '@/screens/navigation/AppFrame';
