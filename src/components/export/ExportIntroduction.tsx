import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { DescriptionRow } from '../common/DescriptionRow';
import { EmptyView } from '../common/EmptyView';
import { InlineMessage } from '../common/InlineMessage';
import { RowGroup } from '../common/RowGroup';

const CONTENTS = [
  { name: 'drives', icon: 'map-outline' },
  { name: 'garage', icon: 'car-sport-outline' },
  { name: 'account', icon: 'person-outline' },
] as const;

export function ExportIntroduction(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <EmptyView
        icon="archive-outline"
        title={t('dataExport.heading')}
        message={t('dataExport.message')}
      />
      <RowGroup>
        {CONTENTS.map(({ name, icon }) => (
          <DescriptionRow
            key={name}
            icon={icon}
            iconColor="secondaryText"
            title={t(`dataExport.contents.${name}.title`)}
            description={t(`dataExport.contents.${name}.description`)}
          />
        ))}
      </RowGroup>
      <InlineMessage
        icon="lock-closed-outline"
        text={t('dataExport.privacy')}
        style={styles.privacy}
      />
    </>
  );
}

const styles = StyleSheet.create({
  privacy: { marginTop: spacing.lg },
});
