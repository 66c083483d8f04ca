import { useLocalSearchParams } from 'expo-router';
import { useDocument } from '@/api/documents';

/** The document that the route's `id` names. */
export function useRoutedDocument() {
  return useDocument(useLocalSearchParams<{ id: string }>().id);
}
