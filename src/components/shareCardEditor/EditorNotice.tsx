import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardStyle } from '../../models/shareCard';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { TextLink } from '../common/TextLink';

export interface Notice {
  kind:
    | 'artwork'
    | 'drag'
    | 'locked'
    | 'photoLoading'
    | 'photoFailed'
    | 'profileLoading'
    | 'profileFailed'
    | 'routeHidden';
  onRetry?: () => void;
}

export function EditorNotice({ notice, style }: { notice: Notice; style: CardStyle }): ReactNode {
  const { t } = useTranslation();
  const { kind, onRetry } = notice;

  return (
    <View style={styles.row}>
      <AppText
        variant="footnote"
        color={onRetry ? 'amber' : 'mutedText'}
        align="center"
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {t(`shareCard.notice.${kind}`, { style: t(`shareCard.style.${style}`) })}
      </AppText>
      {onRetry && <TextLink label={t('common.tryAgain')} onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
