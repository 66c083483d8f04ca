export { SignersScreen as default } from '@/screens/signers/SignersScreen';
