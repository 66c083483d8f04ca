export { CompanyStack as default } from '@/screens/navigation/CompanyDrawer';

// Home lies under whatever a link or a reload opens.
export const unstable_settings = { anchor: 'index' };
