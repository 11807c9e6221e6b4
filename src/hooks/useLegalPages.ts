import { useDevice } from './useDevice';

export type LegalPage = 'terms' | 'privacy' | 'support';

export function useOpenLegalPage(): (page: LegalPage) => void {
  const { apiUrl, links } = useDevice();
  return (page) => void links.openUrl(`${apiUrl}/${page}`);
}
