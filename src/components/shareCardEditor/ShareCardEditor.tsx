import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCardContent } from '../../hooks/shareCard/useCardContent';
import { useCardExport } from '../../hooks/shareCard/useCardExport';
import { useCardPhoto } from '../../hooks/shareCard/useCardPhoto';
import { useTrack } from '../../hooks/useDrives';
import { useEntitlements } from '../../hooks/useEntitlements';
import type { Drive } from '../../models/drive';
import type { CardFormat, CardStyle } from '../../models/shareCard';
import { isCardStyleLocked } from '../../services/shareCards/cardOptions';
import { spacing } from '../../theme/tokens';
import { NavigationBar } from '../common/NavigationBar';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import type { CardSpecification } from '../shareCard/ShareCard';
import { AccessDeniedSheet } from './AccessDeniedSheet';
import { CardCapture } from './CardCapture';
import { CardPreview } from './CardPreview';
import { EditorNotice, type Notice } from './EditorNotice';
import { ExportActions } from './ExportActions';
import { FormatPicker } from './FormatPicker';
import { PhotoSheet } from './PhotoSheet';
import { StylePicker } from './StylePicker';

export function ShareCardEditor({ drive }: { drive: Drive }): ReactNode {
  const { t } = useTranslation();
  const [style, setStyle] = useState<CardStyle>('classic');
  const [format, setFormat] = useState<CardFormat>('story');
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const isLocked = isCardStyleLocked(useEntitlements(), style);
  const needsTrack = style === 'atlas';
  const track = useTrack(drive.id, { enabled: needsTrack });
  const content = useCardContent(drive, track.data);
  const { photo, ...photoControls } = useCardPhoto(drive.carId);
  const { request, ...cardExport } = useCardExport<CardSpecification>();

  const card = { style, format, content, photo };
  const isPhotoLoading = photo.aspectRatio === null;
  const isProfileLoading = needsTrack && track.isFetching;

  function chooseNotice(): Notice {
    if (isLocked) return { kind: 'locked' };
    if (isPhotoLoading) return { kind: 'photoLoading' };
    if (isProfileLoading) return { kind: 'profileLoading' };
    if (photoControls.hasFailed) return { kind: 'photoFailed', onRetry: photoControls.retryPhoto };
    if (needsTrack && track.isError) {
      return { kind: 'profileFailed', onRetry: () => void track.refetch() };
    }
    if (content.polyline.length === 0 && drive.polyline.length > 0) return { kind: 'routeHidden' };
    return { kind: photo.uri === null ? 'artwork' : 'drag' };
  }

  return (
    <>
      {request && (
        <CardCapture
          card={request.card}
          onCaptured={cardExport.deliverImage}
          onError={cardExport.reportFailure}
        />
      )}
      <Screen
        isScrollable={false}
        contentStyle={styles.content}
        header={
          <NavigationBar
            title={t('shareCard.title')}
            backIcon="close"
            trailing={
              <PillButton
                label={t('shareCard.photo.button')}
                icon="image-outline"
                variant="secondary"
                size="small"
                onPress={() => setIsPhotoSheetOpen(true)}
                style={styles.photoButton}
              />
            }
          />
        }
        footer={
          <ExportActions
            isLocked={isLocked}
            isDisabled={isPhotoLoading || isProfileLoading}
            activeDestination={request?.destination}
            onExport={(destination) => cardExport.startExport(card, destination)}
          />
        }
      >
        <CardPreview
          card={card}
          onPhotoLoad={photoControls.handleLoad}
          onPhotoError={photoControls.handleError}
        />
        <EditorNotice notice={chooseNotice()} style={style} />
        <FormatPicker value={format} onChange={setFormat} />
        <StylePicker card={card} onChange={setStyle} />
      </Screen>
      <PhotoSheet
        isOpen={isPhotoSheetOpen}
        selectedUri={photo.uri}
        onSelect={photoControls.selectPhoto}
        onClose={() => setIsPhotoSheetOpen(false)}
      />
      <AccessDeniedSheet
        isOpen={cardExport.isAccessDenied}
        onClose={cardExport.dismissAccessDenied}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  photoButton: { marginRight: spacing.md, paddingHorizontal: spacing.md },
});
