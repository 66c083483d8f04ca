import type { Box, PageSize } from '@esign/domain';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { MarkFace } from '@/screens/reader/MarkFace';

interface FixedMarkProps extends Omit<ComponentProps<typeof MarkFace>, 'width' | 'height'> {
  box: Box;
  /** The size on screen of the page that it lies in. */
  frame: PageSize;
}

/** A mark that is only to be looked at. */
export function FixedMark({ box, frame, ...face }: FixedMarkProps) {
  const area = { width: box.w * frame.width, height: box.h * frame.height };
  const corner = { left: box.x * frame.width, top: box.y * frame.height };
  return (
    <View style={{ position: 'absolute', ...corner, ...area }}>
      <MarkFace {...face} {...area} />
    </View>
  );
}
