export { DocumentsScreen as default } from '@/screens/documents/DocumentsScreen';
