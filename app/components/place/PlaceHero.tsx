import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {getArticleUrl} from '../../domain/language';
import type {PlaceEntry} from '../../domain/place/types';
import {useExternalActions} from '../../providers/useExternalActions';
import {radii, spacing} from '../../styles/tokens';
import {PhotoButton} from './photo/PhotoButton';
import {PhotoCreditLabel} from './photo/PhotoCreditLabel';
import {PhotoViewer} from './photo/PhotoViewer';
import {useSharpPhoto} from './photo/useSharpPhoto';
import {ZoomableImage} from './photo/ZoomableImage';
import {PlacePhoto} from './PlacePhoto';
import type {PlaceDetails} from './usePlaceDetails';
import {usePlacePhoto} from './usePlacePhoto';
import {useMaxPlaceSheetHeight} from './usePlaceSheetHeight';
import {useShowOnMap} from './useShowOnMap';

const PHOTO_SHARE_OF_SHEET = 0.35;
const ICON_BANNER_HEIGHT = 96;

interface PlaceHeroProps {
  entry: PlaceEntry;
  details: PlaceDetails;
  isOverMap: boolean;
  onClose(): void;
}

/** The sheet's photo, or a category banner, with the sheet's corner buttons. */
export function PlaceHero({
  entry,
  details,
  isOverMap,
  onClose,
}: PlaceHeroProps): ReactElement {
  const {t} = useTranslation(['place', 'common']);
  const {shareLink} = useExternalActions();
  const showOnMap = useShowOnMap();
  const {uri, isLoading} = usePlacePhoto(entry);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [hasZoomed, setHasZoomed] = useState(false);
  const place = details.status === 'loaded' ? details.place : null;
  const credit = place?.photoCredit ?? null;
  const sharpUri = useSharpPhoto(hasZoomed || isViewerOpen ? place : null);
  const uris = [uri, sharpUri].filter(source => source !== null);
  const photoHeight = Math.round(
    useMaxPlaceSheetHeight() * PHOTO_SHARE_OF_SHEET,
  );
  const height = uri !== null || isLoading ? photoHeight : ICON_BANNER_HEIGHT;
  return (
    <View style={[styles.hero, {height}]}>
      {uri === null ? (
        <PlacePhoto
          place={entry}
          iconSize={40}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ZoomableImage
          uris={uris}
          onZoomStart={() => setHasZoomed(true)}
          resizeMode="cover"
          label={t('photo.label', {title: entry.title})}
          onTap={() => setIsViewerOpen(true)}
        />
      )}
      {uri !== null && details.status !== 'loading' && (
        <PhotoCreditLabel credit={credit} style={styles.credit} />
      )}
      {uri !== null && (
        <PhotoButton
          icon="expand-outline"
          label={t('photo.open')}
          onPress={() => setIsViewerOpen(true)}
          style={styles.expand}
        />
      )}
      {!isOverMap && (
        <PhotoButton
          icon="map-outline"
          label={t('showOnMap')}
          onPress={() => showOnMap(entry)}
          style={styles.map}
        />
      )}
      <View style={styles.buttons}>
        <PhotoButton
          icon="share-outline"
          label={t('share')}
          onPress={() => shareLink(entry.title, getArticleUrl(entry))}
        />
        <PhotoButton icon="close" label={t('common:close')} onPress={onClose} />
      </View>
      {isViewerOpen && uri !== null && (
        <PhotoViewer
          title={entry.title}
          uris={uris}
          credit={credit}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    marginHorizontal: -spacing.xs,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  credit: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.xs,
    maxWidth: '75%',
  },
  expand: {position: 'absolute', right: spacing.xs, bottom: spacing.xs},
  map: {position: 'absolute', top: spacing.xs, left: spacing.xs},
  buttons: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    flexDirection: 'row',
  },
});
