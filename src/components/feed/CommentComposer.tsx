import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { useViewer } from '../../hooks/social/useViewer';
import { countRemainingCharacters } from '../../services/social/commentThread';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';
import { fontFamilies, MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { useTextInputAppearance } from '../common/useTextInputAppearance';
import { UserAvatar } from '../social/UserAvatar';
import { FooterBar } from './FooterBar';

const COUNTER_THRESHOLD = 50;
const LINE_HEIGHT = 20;
const VERTICAL_PADDING = 14;

interface CommentComposerProps {
  value: string;
  onChange: (value: string) => void;
  onSend: () => void;
  autoFocus: boolean;
}

/** The input has no `maxLength`, which would silently cut pasted text. */
export function CommentComposer({
  value,
  onChange,
  onSend,
  autoFocus,
}: CommentComposerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputAppearance = useTextInputAppearance();
  const viewer = useViewer();
  const remainingCount = countRemainingCharacters(value);
  const isTooLong = remainingCount < 0;
  // iOS keeps the height of a multiline input whose text is cleared from code.
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const oneLineHeight = LINE_HEIGHT * fontScale + 2 * VERTICAL_PADDING;

  return (
    <FooterBar>
      {remainingCount <= COUNTER_THRESHOLD && (
        <AppText
          variant="caption"
          align="right"
          color={isTooLong ? 'red' : undefined}
          aria-live="polite"
        >
          {isTooLong
            ? t('feed.comments.excessCharacterCount', { count: -remainingCount })
            : t('feed.comments.remainingCharacterCount', { count: remainingCount })}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={styles.avatar}>
          <UserAvatar user={viewer} />
        </View>
        <TextInput
          accessibilityLabel={t('feed.comments.input')}
          placeholder={t('feed.comments.input')}
          value={value}
          onChangeText={onChange}
          multiline
          autoFocus={autoFocus}
          {...inputAppearance}
          style={[styles.input, value === '' && { maxHeight: oneLineHeight }]}
        />
        <IconButton
          icon="arrow-up"
          variant="accent"
          accessibilityLabel={t('feed.comments.send')}
          isDisabled={value.trim() === '' || isTooLong}
          onPress={onSend}
          style={styles.send}
        />
      </View>
    </FooterBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
  avatar: { marginBottom: 6 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    maxHeight: 128,
    paddingHorizontal: 18,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    borderRadius: radii.sheet,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.raisedSurface,
    fontFamily: fontFamilies.medium,
    fontSize: 15,
    lineHeight: LINE_HEIGHT,
    color: colors.text,
  },
  send: { marginBottom: 2 },
}));
