import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useDevice } from '../../hooks/useDevice';
import { useEntitlements } from '../../hooks/useEntitlements';
import { CARD_STYLES, type CardStyle } from '../../models/shareCard';
import { isCardStyleLocked } from '../../services/shareCards/cardOptions';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { type CardSpecification, ShareCard } from '../shareCard/ShareCard';

const THUMBNAIL_WIDTH = 46;
/** Below this height the thumbnails are square, which leaves more room for the preview. */
const MIN_TALL_WINDOW_HEIGHT = 700;

interface StylePickerProps {
  card: CardSpecification;
  onChange: (style: CardStyle) => void;
}

/** A locked style can be previewed too; only its export is locked. */
export function StylePicker({ card, onChange }: StylePickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useDevice();
  const entitlements = useEntitlements();
  // Independent of the card's format, so that changing that does not move the controls.
  const format = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT ? 'square' : 'story';

  return (
    <View role="radiogroup" accessibilityLabel={t('shareCard.style.label')} style={styles.row}>
      {CARD_STYLES.map((style) => {
        const name = t(`shareCard.style.${style}`);
        const isSelected = style === card.style;
        const isLocked = isCardStyleLocked(entitlements, style);
        return (
          <PressableScale
            key={style}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={isLocked ? t('shareCard.style.locked', { style: name }) : name}
            onPress={() => {
              haptics.playFeedback('light');
              onChange(style);
            }}
            style={styles.option}
          >
            <View style={[styles.frame, isSelected && styles.selectedFrame]}>
              <View style={styles.thumbnail}>
                <ShareCard card={{ ...card, style, format }} width={THUMBNAIL_WIDTH} />
              </View>
            </View>
            {isLocked && (
              <View style={styles.lock}>
                <Icon name="lock-closed" size={11} color="background" />
              </View>
            )}
            <AppText
              variant="footnote"
              color={isSelected ? 'text' : 'mutedText'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  option: { alignItems: 'center', gap: spacing.xs, minWidth: MIN_TOUCH_SIZE },
  frame: { padding: 2, borderRadius: radii.thumbnail, borderWidth: 2, borderColor: 'transparent' },
  selectedFrame: { borderColor: colors.accent },
  thumbnail: {
    overflow: 'hidden',
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.border,
  },
  lock: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
