import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import type { IconName } from './Icon';
import { OptionRow } from './OptionRow';

const AUDIENCES = ['private', 'followers', 'everyone'] as const;

type Audience = (typeof AUDIENCES)[number];

export const audienceIcons: Record<Audience, IconName> = {
  private: 'lock-closed-outline',
  followers: 'people-outline',
  everyone: 'globe-outline',
};

interface AudienceOptionsProps {
  value: Audience;
  onChange: (audience: Audience) => void;
  /** Gets the "Default" badge. */
  defaultAudience?: Audience;
}

export function AudienceOptions({
  value,
  onChange,
  defaultAudience,
}: AudienceOptionsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" accessibilityLabel={t('common.audience.label')} style={styles.group}>
      {AUDIENCES.map((audience) => (
        <OptionRow
          key={audience}
          icon={audienceIcons[audience]}
          title={t(`common.audience.${audience}.title`)}
          description={t(`common.audience.${audience}.description`)}
          badge={audience === defaultAudience ? t('common.audience.default') : undefined}
          isSelected={audience === value}
          onPress={() => onChange(audience)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
