export { CompanyPickerScreen as default } from '@/screens/account/CompanyPickerScreen';
