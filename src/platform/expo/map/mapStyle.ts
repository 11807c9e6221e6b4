import type { MapStyleElement } from 'react-native-maps';

import type { MapColors } from '../../map';

const LABEL_COLOR = '#737373';

/** A quiet Google Maps style, so that the route stands out. Apple Maps cannot be styled. */
export function createMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: LABEL_COLOR }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    { featureType: 'poi', stylers: [{ visibility: 'off' }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    {
      featureType: 'administrative',
      elementType: 'geometry',
      stylers: [{ color: colors.contour }],
    },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
  ];
}
