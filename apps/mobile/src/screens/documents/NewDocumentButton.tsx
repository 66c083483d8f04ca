import { router } from 'expo-router';
import { Button } from '@/components';
import { useStrings } from '@/lang';

export function NewDocumentButton({ compact }: { compact?: boolean }) {
  const label = useStrings().documents.create;
  return (
    <Button
      icon="add"
      label={label}
      compact={compact}
      onPress={() => router.push('/documents/new')}
    />
  );
}
