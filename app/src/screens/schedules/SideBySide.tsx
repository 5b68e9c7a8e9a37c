import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Row } from '../../components/layout/Row';
import { useWide } from '../../hooks/useWide';
import { SPACE } from '../../themes/theme';

interface Props {
  aside: ReactElement;
  /** Given the aside when there is no room beside the form, to place among its fields. */
  children: (inlineAside: ReactElement | null) => ReactElement;
}

// A browser keeps the picture in view while the form scrolls past it. Phones have no such position.
const PINNED = Platform.select({ web: { position: 'sticky', top: SPACE.sm } as object });

/** A form with a live picture of its result. */
export function SideBySide({ aside, children }: Props): ReactElement {
  const wide = useWide();
  return (
    <Row gap="xxl" align="start">
      <View style={{ flex: 5 }}>{children(wide ? null : aside)}</View>
      {wide && <View style={[{ flex: 4 }, PINNED]}>{aside}</View>}
    </Row>
  );
}
