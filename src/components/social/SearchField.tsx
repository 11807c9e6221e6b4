import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { fontFamilies } from '../../theme/typography';
import { NICKNAME_MAX_LENGTH } from '../../utils/nickname';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { useTextInputAppearance } from '../common/useTextInputAppearance';

/** A nickname, and the @ that may precede it. */
const MAX_QUERY_LENGTH = NICKNAME_MAX_LENGTH + 1;

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputAppearance = useTextInputAppearance();
  return (
    <View style={styles.field}>
      <Icon name="search" color="mutedText" />
      <TextInput
        accessibilityLabel={t('social.search.input')}
        placeholder={t('social.search.input')}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        {...inputAppearance}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          color="mutedText"
          accessibilityLabel={t('social.search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.raisedSurface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fontFamilies.semiBold,
    fontSize: 17,
    color: colors.text,
  },
}));
