import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

interface NavigationBarProps {
  title?: string;
  subtitle?: string;
  backIcon?: 'back' | 'close' | 'none';
  onBack?: () => void;
  trailing?: ReactNode;
  hasDivider?: boolean;
  /** Replaces the title, and fills the space between the buttons. */
  children?: ReactNode;
}

export function NavigationBar({
  title,
  subtitle,
  backIcon = 'back',
  onBack,
  trailing,
  hasDivider = false,
  children,
}: NavigationBarProps): ReactNode {
  const styles = useStyles();
  const backButton = backIcon !== 'none' && <BackButton icon={backIcon} onPress={onBack} />;

  return (
    <View style={[styles.bar, hasDivider && styles.divider]}>
      {children ? (
        <>
          {backButton}
          <View style={styles.customContent}>{children}</View>
          {trailing}
        </>
      ) : (
        <>
          <View style={styles.side}>{backButton}</View>
          <View style={[styles.titleGroup, !trailing && styles.wideTitleGroup]}>
            {title ? (
              <AppText
                role="heading"
                variant="subheading"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </AppText>
            ) : null}
            {subtitle ? (
              <AppText variant="footnote" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <View style={[styles.side, styles.trailing]}>{trailing}</View>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: spacing.sm },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  // Equal sides centre the title. The trailing content overflows towards it when it is wider.
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', minWidth: MIN_TOUCH_SIZE },
  trailing: { justifyContent: 'flex-end' },
  titleGroup: { maxWidth: '46%', alignItems: 'center' },
  wideTitleGroup: { maxWidth: '70%' },
  customContent: { flex: 1, paddingLeft: spacing.sm, paddingRight: spacing.md },
}));
