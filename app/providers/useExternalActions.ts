import {useTranslation} from 'react-i18next';

import type {PlaceEntry} from '../domain/place/types';
import {showToast} from '../ui/toast';
import {useServices} from './hooks';

interface ExternalActions {
  openUrl(url: string): void;
  openDirections(place: Pick<PlaceEntry, 'lat' | 'lon' | 'title'>): void;
  openSystemSettings(): void;
  shareLink(title: string, url: string): void;
}

/** Actions that leave the app. Each tells the user if no app can handle it. */
export function useExternalActions(): ExternalActions {
  const {t} = useTranslation();
  const {links, permissions, sharing} = useServices();
  function reportFailure(action: Promise<void>): void {
    action.catch(() => showToast(t('openFailed')));
  }
  return {
    openUrl: url => reportFailure(links.openUrl(url)),
    openDirections: ({lat, lon, title}) =>
      reportFailure(links.openDirections({lat, lon}, title)),
    openSystemSettings: () => reportFailure(permissions.openSettings()),
    shareLink: (title, url) => reportFailure(sharing.shareLink(title, url)),
  };
}
