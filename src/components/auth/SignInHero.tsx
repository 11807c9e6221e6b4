import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { CarPhoto } from '../common/CarPhoto';
import { EdgeFade } from '../common/EdgeFade';
import { Logo } from '../common/Logo';

/** Below this window height the artwork would push the form off the screen. */
const MIN_ARTWORK_WINDOW_HEIGHT = 640;

/** Fills the height that the form leaves, and collapses to the logo when there is none. */
export function SignInHero(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCollapsed = useWindowDimensions().height < MIN_ARTWORK_WINDOW_HEIGHT || isKeyboardVisible;

  return (
    <View style={[styles.hero, { paddingTop: insets.top }, isCollapsed && styles.collapsedHero]}>
      {!isCollapsed && (
        <CarPhoto uri={null} style={styles.artwork}>
          <EdgeFade edge="bottom" height="22%" />
        </CarPhoto>
      )}
      <View style={[styles.brand, !isCollapsed && styles.brandOverArtwork]}>
        <Logo size={isCollapsed ? 40 : 56} />
        <AppText color="text">{t('auth.tagline')}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, marginHorizontal: -spacing.gutter },
  // The dark foreground of the artwork continues behind the form.
  artwork: { position: 'absolute', top: 0, right: 0, bottom: -90, left: 0 },
  collapsedHero: { justifyContent: 'center' },
  brand: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  brandOverArtwork: { marginTop: spacing.xxxl },
});
