import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type LegalPage, useOpenLegalPage } from '../../hooks/useLegalPages';
import { spacing } from '../../theme/tokens';
import { TextLink } from '../common/TextLink';

interface LegalLinksProps {
  pages: LegalPage[];
  /** Further links, shown first. */
  children?: ReactNode;
}

export function LegalLinks({ pages, children }: LegalLinksProps): ReactNode {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();

  return (
    <View style={styles.row}>
      {children}
      {pages.map((page) => (
        <TextLink
          key={page}
          label={t(`app.legal.${page}`)}
          color="secondaryText"
          onPress={() => openLegalPage(page)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xxl },
});
