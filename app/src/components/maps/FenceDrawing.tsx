import { distanceMetres } from '@paband/core/attendance/geofence';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { formatDistance } from '../../i18n/format';
import { pointAt } from '../../services/location/ground';
import type { FencePictureProps } from '../../services/location/types';
import { RADIUS, SPACE } from '../../themes/theme';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Row';
import { Text } from '../texts/Text';
import { layOutFence } from './fence-layout';
import { FenceShapes } from './FenceShapes';

/** Keeps latitude before longitude in Urdu too. */
const LEFT_TO_RIGHT = '\u200e';

const styles = StyleSheet.create({
  legend: { bottom: SPACE.sm, end: SPACE.md, position: 'absolute', start: SPACE.md },
  plate: { borderRadius: RADIUS.pill, paddingHorizontal: SPACE.md, paddingVertical: 2 },
  scaleBar: { borderTopWidth: 0, borderWidth: 1, height: 5 },
});

export function FenceDrawing(picture: FencePictureProps): ReactElement {
  const { fence, point, height, onMovePin } = picture;
  const { t } = useTranslation('device');
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const layout = layOutFence(picture, width);
  const { pin, pxPerMetre, gridM } = layout;
  const { lat, lng } = point ?? fence;
  const radius = formatDistance(fence.radiusM);
  const description = point
    ? t('map.fenceAndPoint', { radius, distance: formatDistance(distanceMetres(fence, point)) })
    : t('map.fence', { radius });
  const plate = [styles.plate, { backgroundColor: colors.page }];

  function movePin({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    const east = (locationX - pin.x) / pxPerMetre;
    onMovePin?.(pointAt(fence, { east, north: (pin.y - locationY) / pxPerMetre }));
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ backgroundColor: colors.tile, height, overflow: 'hidden' }}
    >
      {width > 0 && <FenceShapes {...picture} width={width} layout={layout} />}
      <View
        accessible
        role="img"
        aria-label={description}
        onStartShouldSetResponder={() => onMovePin !== undefined}
        onResponderRelease={movePin}
        style={StyleSheet.absoluteFill}
      />
      <Row wrap justify="between" gap="xs" style={styles.legend}>
        <Text variant="caption" color="muted" selectable style={plate}>
          {`${LEFT_TO_RIGHT}${lat.toFixed(5)}, ${lng.toFixed(5)}`}
        </Text>
        <Row aria-hidden gap="xs" style={plate}>
          <View
            style={[styles.scaleBar, { borderColor: colors.muted, width: gridM * pxPerMetre }]}
          />
          <Text variant="caption" color="muted">
            {formatDistance(gridM)}
          </Text>
          <Icon icon={Navigation2} color="muted" size={12} />
        </Row>
      </Row>
    </View>
  );
}
