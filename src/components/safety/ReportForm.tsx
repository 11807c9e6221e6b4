import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_REPORT_NOTE_LENGTH, type ReportSubmission, type ReportReason } from '../../api/safety';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { InlineMessage } from '../common/InlineMessage';
import { OptionRow } from '../common/OptionRow';
import { PillButton } from '../common/PillButton';
import { TextField } from '../common/TextField';

const REASONS: { value: ReportReason; icon: IconName }[] = [
  { value: 'spam', icon: 'mail-unread-outline' },
  { value: 'abuse', icon: 'sad-outline' },
  { value: 'unsafeDriving', icon: 'warning-outline' },
  { value: 'other', icon: 'chatbox-ellipses-outline' },
];

export type ReportFields = Pick<ReportSubmission, 'reason' | 'note'>;

interface ReportFormProps {
  isSending: boolean;
  error: string | null;
  onHasNoteChange: (hasNote: boolean) => void;
  onSubmit: (fields: ReportFields) => void;
}

export function ReportForm({
  isSending,
  error,
  onHasNoteChange,
  onSubmit,
}: ReportFormProps): ReactNode {
  const { t } = useTranslation();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [note, setNote] = useState('');

  return (
    <View style={styles.form}>
      <View role="radiogroup" accessibilityLabel={t('safety.report.reason')} style={styles.reasons}>
        <AppText aria-hidden variant="label">
          {t('safety.report.reason')}
        </AppText>
        {REASONS.map(({ value, icon }) => (
          <OptionRow
            key={value}
            icon={icon}
            title={t(`safety.report.reasons.${value}`)}
            isSelected={reason === value}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
      <TextField
        label={t('safety.report.note')}
        placeholder={t('safety.report.note')}
        isLabelHidden
        variant="filled"
        multiline
        maxLength={MAX_REPORT_NOTE_LENGTH}
        hasCounter={note !== ''}
        value={note}
        onChangeText={(text) => {
          setNote(text);
          onHasNoteChange(text.trim() !== '');
        }}
      />
      {error ? <InlineMessage tone="error" text={error} /> : null}
      <PillButton
        label={t('safety.report.send')}
        isDisabled={reason === null}
        isLoading={isSending}
        onPress={() => reason && onSubmit({ reason, note: note.trim() || null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  reasons: { gap: spacing.sm },
});
