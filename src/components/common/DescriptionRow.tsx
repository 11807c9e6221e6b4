import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface DescriptionRowProps {
  icon: IconName;
  iconColor?: ColorName;
  iconSize?: number;
  title: string;
  description?: string;
  /** Goes below the text, as a progress bar does. */
  children?: ReactNode;
}

/** A row of a RowGroup that explains something and cannot be pressed. */
export function DescriptionRow({
  icon,
  iconColor,
  iconSize = 40,
  title,
  description,
  children,
}: DescriptionRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconCircle name={icon} color={iconColor} size={iconSize} />
      <View accessible={!children} style={styles.textGroup}>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        {description ? <AppText variant="caption">{description}</AppText> : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  textGroup: { flex: 1, gap: 2 },
});
