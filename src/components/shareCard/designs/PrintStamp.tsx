import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CardContent } from '../../../models/shareCard';
import { darkColors, fixedColors } from '../../../theme/colors';
import { radii } from '../../../theme/tokens';
import { CardBox } from '../CardBox';
import { useCardScale } from '../CardContext';
import type { Box } from '../cardDesign';
import { CardNumeral } from '../CardNumeral';
import { CardText } from '../CardText';
import { fitNumeralSize } from '../fitNumeralSize';
import { overlayStyles } from './overlayStyles';

interface PrintStampProps {
  score: NonNullable<CardContent['score']>;
  box: Box;
}

export function PrintStamp({ score, box }: PrintStampProps): ReactNode {
  const { t } = useTranslation();
  const scale = useCardScale();
  const value = String(score.value);
  const size = fitNumeralSize([value], 54, score.isBrakingOnly ? 26 : 31);

  return (
    <CardBox
      box={box}
      style={[overlayStyles.centred, styles.stamp, { borderWidth: 3 * scale, gap: 3 * scale }]}
    >
      <CardNumeral value={value} size={size} color={fixedColors.ink} />
      <CardText
        size={score.isBrakingOnly ? 8 : 9}
        color={fixedColors.ink}
        weight="extraBold"
        trackingEm={0.06}
        lineCount={2}
        style={[styles.caption, { maxWidth: 56 * scale }]}
      >
        {t(score.isBrakingOnly ? 'common.score.brakingOnly' : `common.scoreBand.${score.band}`)}
      </CardText>
    </CardBox>
  );
}

const styles = StyleSheet.create({
  stamp: {
    borderRadius: radii.pill,
    borderColor: fixedColors.paper,
    backgroundColor: darkColors.accent,
    transform: [{ rotate: '8deg' }],
  },
  caption: { textAlign: 'center', textTransform: 'uppercase' },
});
