import type { ComponentProps } from 'react';
import { Icon, Row, Text, useLargeText } from '@/components';
import { useFormat } from '@/lang';

export function CountRow({ count, ...row }: ComponentProps<typeof Row> & { count: number }) {
  const figure = useFormat().number(count);
  const largeText = useLargeText();
  return (
    <Row
      {...row}
      leading={!largeText && row.leading}
      aria-label={`${row.title} ${figure}`}
      accessibilityHint={row.subtitle}
      trailing={
        <>
          <Text variant="heading">{figure}</Text>
          {row.onPress && <Icon name="chevron-forward" size={18} />}
        </>
      }
    />
  );
}
