export { CompanyDrawer as default } from '@/screens/navigation/CompanyDrawer';
