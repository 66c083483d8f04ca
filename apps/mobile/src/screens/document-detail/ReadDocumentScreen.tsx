import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Loaded, Screen } from '@/components';
import { gap } from '@/theme';
import { DocumentReader } from '../reader/DocumentReader';
import { useRoutedDocument } from './use-routed-document';

export function ReadDocumentScreen() {
  const query = useRoutedDocument();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, gap.md);
  return (
    <Screen title={query.data?.title} scroll={false}>
      <View style={{ flex: 1, paddingBottom }}>
        <Loaded query={query}>{document => <DocumentReader document={document} />}</Loaded>
      </View>
    </Screen>
  );
}
