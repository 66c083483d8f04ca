export { CertificateScreen as default } from '@/screens/certificate/CertificateScreen';
