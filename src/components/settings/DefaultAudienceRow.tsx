import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMe, useUpdateProfile } from '../../hooks/useMe';
import { useRequestErrorMessage } from '../../hooks/useRequestErrorMessage';
import { spacing } from '../../theme/tokens';
import { AudienceOptions } from '../common/AudienceOptions';
import { InlineMessage } from '../common/InlineMessage';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';

export function DefaultAudienceRow(): ReactNode {
  const { t } = useTranslation();
  const { defaultAudience } = useMe();
  const [isOpen, setIsOpen] = useState(false);
  const updateProfile = useUpdateProfile();
  const errorMessage = useRequestErrorMessage(updateProfile.error);
  const pendingAudience = updateProfile.isPending ? updateProfile.variables.defaultAudience : null;

  return (
    <>
      <MenuRow
        icon="people-outline"
        label={t('settings.defaultAudience')}
        value={t(`common.audience.${defaultAudience}.title`)}
        isLoading={updateProfile.isPending}
        onPress={() => {
          updateProfile.reset();
          setIsOpen(true);
        }}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('settings.defaultAudience')}
        subtitle={t('onboarding.audience.message')}
      >
        <View style={styles.content}>
          <AudienceOptions
            value={pendingAudience ?? defaultAudience}
            onChange={(audience) =>
              // A failure reopens a dismissed sheet, so that the old audience never stays unnoticed.
              updateProfile.mutate(
                { defaultAudience: audience },
                { onSettled: (_me, error) => setIsOpen(error !== null) },
              )
            }
          />
          {errorMessage ? <InlineMessage tone="error" text={errorMessage} /> : null}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
