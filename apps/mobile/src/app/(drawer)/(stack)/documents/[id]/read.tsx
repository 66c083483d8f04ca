export { ReadDocumentScreen as default } from '@/screens/document-detail/ReadDocumentScreen';
