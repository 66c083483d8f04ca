import { Loaded, Screen } from '@/components';
import { DocumentReader } from '../reader/DocumentReader';
import { useRoutedDocument } from './use-routed-document';

export function ReadDocumentScreen() {
  const query = useRoutedDocument();
  return (
    <Screen title={query.data?.title} scroll={false}>
      <Loaded query={query}>{document => <DocumentReader document={document} />}</Loaded>
    </Screen>
  );
}
