import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../useDevice';
import { useShowSnackbar } from '../useSnackbar';

export type CardDestination = 'library' | 'shareSheet';

interface CardExport<Card> {
  /** While this is set, the caller renders `card` for capture and reports the result. */
  request: { card: Card; destination: CardDestination } | null;
  isAccessDenied: boolean;
  startExport(card: Card, destination: CardDestination): void;
  deliverImage(uri: string): Promise<void>;
  reportFailure(): void;
  dismissAccessDenied(): void;
}

/** Runs one export at a time, of the card as it was when the export started. */
export function useCardExport<Card>(): CardExport<Card> {
  const { t } = useTranslation();
  const { photos, sharing, haptics } = useDevice();
  const showSnackbar = useShowSnackbar();
  const [request, setRequest] = useState<CardExport<Card>['request']>(null);
  const [isAccessDenied, setIsAccessDenied] = useState(false);

  async function saveToLibrary(uri: string) {
    if ((await photos.saveToLibrary(uri)) === 'denied') {
      setIsAccessDenied(true);
      return;
    }
    haptics.playFeedback('success');
    showSnackbar({ icon: 'checkmark-circle', message: t('shareCard.saved') });
  }

  function reportFailure() {
    if (!request) return;
    setRequest(null);
    haptics.playFeedback('error');
    showSnackbar({
      icon: 'alert-circle-outline',
      message: t(`shareCard.failed.${request.destination}`),
    });
  }

  async function deliverImage(uri: string) {
    try {
      // The share sheet also resolves when it is cancelled, so sharing has no success message.
      if (request?.destination === 'shareSheet') await sharing.shareFile(uri, 'image/png');
      else await saveToLibrary(uri);
      setRequest(null);
    } catch {
      reportFailure();
    }
  }

  return {
    request,
    isAccessDenied,
    startExport: (card, destination) => setRequest((current) => current ?? { card, destination }),
    deliverImage,
    reportFailure,
    dismissAccessDenied: () => setIsAccessDenied(false),
  };
}
