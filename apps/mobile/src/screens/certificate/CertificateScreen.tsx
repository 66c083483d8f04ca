import { CertificateView } from './CertificateView';

export function CertificateScreen() {
  return <CertificateView />;
}
