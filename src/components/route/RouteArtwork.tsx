import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { avatarColors } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { ContourBackdrop } from './ContourBackdrop';
import { MapDot } from './MapDot';

const WIDTH = 350;
const HEIGHT = 212;
const MARK_BOX_SIZE = 44;

const ROAD_PATH =
  'M38 100C50 118 50 136 62 143C74 150 80 148 86 158C92 168 108 163 118 170C128 177 141 168 134 158' +
  'C128 149 114 138 120 132C126 126 140 150 152 155C163 159 158 146 154 139C150 131 143 121 152 116' +
  'C162 111 178 118 190 108C202 98 214 92 210 80C207 71 210 62 220 68C229 73 240 80 243 73' +
  'C246 66 222 54 227 46C232 38 246 54 254 62C262 70 274 72 284 65C294 58 302 60 312 58';

/** Points of `ROAD_PATH`. */
const START = { x: 38, y: 100 };
const MIDDLE = { x: 190, y: 108 };
const END = { x: 312, y: 58 };

function PositionedMark({
  point,
  children,
}: {
  point: { x: number; y: number };
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.markBox,
        { left: `${(point.x / WIDTH) * 100}%`, top: `${(point.y / HEIGHT) * 100}%` },
      ]}
    >
      {children}
    </View>
  );
}

/** The drawn map of empty and upsell states. */
export function RouteArtwork({
  variant = 'plain',
}: {
  variant?: 'plain' | 'road' | 'friends';
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.frame}>
      <ContourBackdrop hasLand />
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={styles.road}>
        <Path
          d={ROAD_PATH}
          fill="none"
          stroke={colors.route}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      {variant === 'plain' && (
        <>
          <PositionedMark point={START}>
            <MapDot color="text" isHollow />
          </PositionedMark>
          <PositionedMark point={END}>
            <MapDot color="text" />
          </PositionedMark>
        </>
      )}
      {variant === 'road' && (
        <>
          <PositionedMark point={START}>
            <View style={[styles.disc, { backgroundColor: colors.green }]}>
              <Icon name="play" size={16} color="background" />
            </View>
          </PositionedMark>
          <PositionedMark point={END}>
            <View style={[styles.disc, { backgroundColor: colors.text }]}>
              <Icon name="flag" size={16} color="background" />
            </View>
          </PositionedMark>
        </>
      )}
      {variant === 'friends' &&
        [START, MIDDLE, END].map((point, index) => (
          <PositionedMark key={index} point={point}>
            <View style={[styles.disc, { backgroundColor: avatarColors[index] }]}>
              <Icon name="person" size={16} color="onAccent" />
            </View>
          </PositionedMark>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, mapColors }) => ({
  frame: {
    width: '100%',
    maxWidth: 420,
    aspectRatio: WIDTH / HEIGHT,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  road: { position: 'absolute' },
  markBox: {
    position: 'absolute',
    width: MARK_BOX_SIZE,
    height: MARK_BOX_SIZE,
    marginLeft: -MARK_BOX_SIZE / 2,
    marginTop: -MARK_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: mapColors.land,
  },
}));
