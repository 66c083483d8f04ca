import { drawingPath, type Drawing } from '@esign/domain';
import { Path } from 'react-native-svg';
import { paper } from '@/theme';

export function Ink({ drawing, pen }: { drawing: Drawing; pen: number }) {
  return (
    <Path
      d={drawingPath(drawing)}
      fill="none"
      stroke={paper.pen}
      strokeWidth={pen}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
