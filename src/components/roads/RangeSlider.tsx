import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getTrackLengthM } from '../../analysis/track/trackLookup';
import type { DistanceRange, Track } from '../../analysis/types';
import { useDevice } from '../../hooks/useDevice';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { RANGE_BOUNDS, type RangeBound } from '../../services/roads/rangeEditing';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';
import { HANDLE_WIDTH, RangeHandle } from './RangeHandle';
import { RangeProfile } from './RangeProfile';

const PROFILE_HEIGHT = 60;
const DRAG_THRESHOLD = 3;
const STEP_COUNT = 100;
/** One step must change the value that a screen reader announces, in miles too. */
const MIN_STEP_M = 200;

interface RangeSliderProps {
  track: Track;
  range: DistanceRange;
  onMove: (bound: RangeBound, distanceM: number) => void;
}

/**
 * Two handles over the drive's elevation. They lie outside the selection, so they never overlap,
 * and a drag from anywhere on the slider moves the nearer one.
 */
export function RangeSlider({ track, range, onMove }: RangeSliderProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useDevice();
  const [size, handleLayout] = useLayoutSize();
  const [drag, setDrag] = useState<{ bound: RangeBound; originM: number } | null>(null);
  const trackLengthM = getTrackLengthM(track);
  const metresPerPoint = trackLengthM / Math.max(1, size.width - 2 * HANDLE_WIDTH);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(({ x }) => {
      const touchM = (x - HANDLE_WIDTH) * metresPerPoint;
      const bound = touchM < (range.startM + range.endM) / 2 ? 'startM' : 'endM';
      setDrag({ bound, originM: range[bound] });
    })
    .onStart(() => haptics.playFeedback('selection'))
    .onUpdate(({ translationX }) => {
      if (drag) onMove(drag.bound, drag.originM + translationX * metresPerPoint);
    })
    .onFinalize(() => setDrag(null));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View onLayout={handleLayout} collapsable={false} style={styles.slider}>
        <View style={styles.profile}>
          <RangeProfile
            track={track}
            range={range}
            width={size.width}
            height={PROFILE_HEIGHT}
            inset={HANDLE_WIDTH}
          />
        </View>
        {RANGE_BOUNDS.map((bound) => (
          <RangeHandle
            key={bound}
            bound={bound}
            distanceM={range[bound]}
            left={range[bound] / metresPerPoint + (bound === 'endM' ? HANDLE_WIDTH : 0)}
            stepM={Math.max(MIN_STEP_M, trackLengthM / STEP_COUNT)}
            onMove={onMove}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slider: { paddingVertical: 4 },
  profile: {
    height: PROFILE_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.raisedSurface,
  },
}));
