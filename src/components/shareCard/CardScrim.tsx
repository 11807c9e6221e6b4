import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { applyOpacity, fixedColors } from '../../theme/colors';
import { CardBox } from './CardBox';
import { useCardContext } from './CardContext';
import type { Box } from './cardDesign';

/** A linear change of opacity shows as a band on a bright photo, so each one is eased in steps. */
const EASING_STEPS = [0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875, 1];

/** `y` is in card units from the top of the card. */
export type ScrimStop = [y: number, opacity: number];

interface CardScrimProps {
  box: Box;
  /** In ascending `y`, within `box`. The first and last opacities extend to its edges. */
  stops: ScrimStop[];
  color?: string;
  style?: ViewStyle;
}

function easeStops(stops: ScrimStop[]): ScrimStop[] {
  const easedStops = stops.slice(1).flatMap(([endY, endOpacity], index) => {
    const [startY, startOpacity] = stops[index];
    return EASING_STEPS.map((step): ScrimStop => {
      const progress = step * step * (3 - 2 * step);
      return [
        startY + (endY - startY) * step,
        startOpacity + (endOpacity - startOpacity) * progress,
      ];
    });
  });
  return [stops[0], ...easedStops];
}

/** A vertical gradient of one colour over the photo. */
export function CardScrim({
  box,
  stops,
  color = fixedColors.black,
  style,
}: CardScrimProps): ReactNode {
  const easedStops = easeStops(stops);
  // The opacities allow for a white photo. The artwork is dark, and squaring them keeps it vivid.
  const exponent = useCardContext().hasArtwork ? 2 : 1;
  const colors = easedStops.map(([, opacity]) => applyOpacity(color, opacity ** exponent));
  const locations = easedStops.map(([y]) => (y - box.y) / box.height);

  return (
    <CardBox box={box} style={style}>
      <LinearGradient
        colors={[colors[0], colors[1], ...colors.slice(2)]}
        locations={[locations[0], locations[1], ...locations.slice(2)]}
        style={StyleSheet.absoluteFill}
      />
    </CardBox>
  );
}
