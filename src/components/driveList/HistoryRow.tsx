import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';
import { Divider } from '../common/Divider';
import { DriveRow } from '../drive/DriveRow';
import { LockedRow } from '../drive/LockedRow';
import type { HistoryDrive } from './driveListItems';
import { DriveRowStatus } from './DriveRowStatus';

interface HistoryRowProps {
  drive: HistoryDrive;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  onPress: () => void;
}

/** Draws its own slice of the group's card, because a virtualised list cannot nest rows in one. */
export function HistoryRow({
  drive,
  isFirstInGroup,
  isLastInGroup,
  onPress,
}: HistoryRowProps): ReactNode {
  const styles = useStyles();
  const Row = drive.isLocked ? LockedRow : DriveRow;

  return (
    <View style={[styles.slice, isFirstInGroup && styles.first, isLastInGroup && styles.last]}>
      {!isFirstInGroup && <Divider />}
      <Row drive={drive} status={<DriveRowStatus drive={drive} />} onPress={onPress} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slice: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
