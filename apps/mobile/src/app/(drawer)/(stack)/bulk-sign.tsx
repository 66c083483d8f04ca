export { BulkSignScreen as default } from '@/screens/bulk-sign/BulkSignScreen';
