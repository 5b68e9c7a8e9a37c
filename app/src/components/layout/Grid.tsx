import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  useState,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { SPACE, type Space } from '../../themes/theme';

interface Props extends PropsWithChildren {
  /** The least width of a cell, which grows with the text size. */
  minWidth?: number;
  gap?: Space;
}

/** Equal cells, in as few and as even rows as fit. */
export function Grid({ minWidth = 136, gap = 'md', children }: Props): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const fontScale = useFontScale();
  const [width, setWidth] = useState(windowWidth - SPACE.xl);
  const cells = Children.toArray(children).filter(isValidElement);
  const fitting = Math.max(1, Math.floor(width / (minWidth * fontScale + SPACE[gap])));
  const columns = Math.ceil(cells.length / Math.ceil(cells.length / fitting));
  const half = SPACE[gap] / 2;
  return (
    <View
      // A hidden screen measures zero.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -half }}
    >
      {cells.map(cell => (
        <View key={cell.key} style={{ padding: half, width: `${99.99 / columns}%` }}>
          {cell}
        </View>
      ))}
    </View>
  );
}
