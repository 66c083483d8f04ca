export { DocumentDetailScreen as default } from '@/screens/document-detail/DocumentDetailScreen';
