export { DrawnSignatureScreen as default } from '@/screens/drawn-signature/DrawnSignatureScreen';
