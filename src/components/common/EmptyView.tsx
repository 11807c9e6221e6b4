import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { PillButton } from './PillButton';

interface EmptyViewAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isLoading?: boolean;
}

interface EmptyViewProps {
  title: string;
  message: string;
  icon?: IconName;
  artwork?: ReactNode;
  action?: EmptyViewAction;
  secondaryAction?: EmptyViewAction;
  style?: StyleProp<ViewStyle>;
}

/** The pattern of every empty, error and upsell state. The parent provides the gutter. */
export function EmptyView({
  title,
  message,
  icon,
  artwork,
  action,
  secondaryAction,
  style,
}: EmptyViewProps): ReactNode {
  return (
    <View style={[styles.container, style]}>
      {artwork ? <View style={styles.artwork}>{artwork}</View> : null}
      {icon && !artwork && <IconCircle name={icon} size={80} />}
      <AppText role="heading" variant="smallTitle" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <PillButton {...action} style={styles.action} />}
      {secondaryAction && <PillButton {...secondaryAction} variant="ghost" size="medium" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxxl,
  },
  artwork: { alignSelf: 'stretch' },
  title: { marginTop: spacing.lg },
  message: { maxWidth: 310 },
  action: { minWidth: 186, marginTop: spacing.md },
});
