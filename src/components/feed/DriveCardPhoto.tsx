import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { getScoreBand } from '../../analysis/score';
import type { PostCard } from '../../api/socialTypes';
import { usePostDistance } from '../../hooks/social/useSharedDistance';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { applyOpacity, fixedColors } from '../../theme/colors';
import { getScoreColor } from '../../theme/scoreBands';
import { ForcedTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { CarPhoto } from '../common/CarPhoto';
import { Numeral } from '../common/Numeral';
import { ScoreRing } from '../drive/ScoreRing';
import { RouteShape } from '../route/RouteShape';

export const CARD_PHOTO_ASPECT_RATIO = 348 / 316;

const black = (opacity: number) => applyOpacity(fixedColors.black, opacity);

/** A photo can be white: 45% black behind the route and 80% behind text, clear over the car. */
const SCRIM = {
  colors: [black(0.5), black(0.45), black(0), black(0), black(0.8), black(0.92)],
  locations: [0, 0.42, 0.58, 0.7, 0.81, 1],
} as const;

interface DriveCardPhotoProps {
  post: PostCard;
  onPress: () => void;
}

function ScoreSummary({ score, isBrakingOnly }: { score: number; isBrakingOnly: boolean }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={styles.score}>
      <View style={styles.scoreLabels}>
        {(isBrakingOnly || !isNarrow) && (
          <AppText variant="label" color="secondaryText" maxFontSizeMultiplier={1.2}>
            {t(isBrakingOnly ? 'common.score.brakingOnly' : 'common.score.smoothness')}
          </AppText>
        )}
        <AppText variant="label" color={getScoreColor(score)} maxFontSizeMultiplier={1.2}>
          {t(`common.scoreBand.${getScoreBand(score)}`)}
        </AppText>
      </View>
      <ScoreRing score={score} size={50} />
    </View>
  );
}

export function DriveCardPhoto({ post, onPress }: DriveCardPhotoProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormatters();
  const distance = usePostDistance(post);
  const resolveMediaUrl = useMediaUrl();
  const isNarrow = useIsNarrowScreen();
  const unscoredText = t(`common.unscored.${post.unscoredReason ?? 'tooShort'}`);
  const description = [
    t('feed.card.open', { title: format.driveTitle(post), nickname: post.author.nickname }),
    distance.text,
    post.flowScore === null ? unscoredText : t('feed.card.score', { score: post.flowScore }),
    post.isBrakingOnly && t('common.score.brakingOnly'),
  ];

  return (
    <Pressable
      role="button"
      accessibilityLabel={description.filter(Boolean).join(', ')}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <ForcedTheme scheme="dark">
        <CarPhoto uri={resolveMediaUrl(post.car?.photoUrl ?? null)} style={styles.photo}>
          <LinearGradient {...SCRIM} style={StyleSheet.absoluteFill} />
          <RouteShape
            polyline={post.thumbnailPolyline}
            color={fixedColors.white}
            endColor={fixedColors.white}
            strokeWidth={2.5}
            padding={spacing.sm}
            hasEnds
            style={styles.route}
          />
          <View style={styles.figures}>
            <Numeral
              {...distance}
              size={isNarrow ? 28 : 34}
              unitColor="secondaryText"
              style={styles.distance}
            />
            {post.flowScore === null ? (
              <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2}>
                {unscoredText}
              </AppText>
            ) : (
              <ScoreSummary score={post.flowScore} isBrakingOnly={post.isBrakingOnly} />
            )}
          </View>
        </CarPhoto>
      </ForcedTheme>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85 },
  photo: { aspectRatio: CARD_PHOTO_ASPECT_RATIO, justifyContent: 'flex-end' },
  route: { position: 'absolute', top: '3%', left: '12%', right: '12%', height: '41%' },
  figures: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 50,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
  },
  distance: { flexShrink: 1 },
  score: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  scoreLabels: { alignItems: 'flex-end' },
});
