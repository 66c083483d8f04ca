export { StampLedgerScreen as default } from '@/screens/home/StampLedgerScreen';
