export { SignerScreen as default } from '@/screens/signers/SignerScreen';
