export { RegisterScreen as default } from '@/screens/signers/RegisterScreen';
