import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getMarkIdentity} from '../../domain/saved/marks';
import type {Mark, MarkKind} from '../../domain/saved/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {sizes, spacing} from '../../styles/tokens';
import {Text} from '../../ui/Text';
import {PlaceRow} from '../place/PlaceRow';
import {SavedEmptyState, SavedList} from './SavedList';

const EMPTY_ICONS = {
  favourites: 'heart-outline',
  visits: 'checkmark-circle-outline',
} as const;

interface MarkListProps {
  kind: MarkKind;
  marks: readonly Mark[];
  /** Replaces a row's description. */
  getSubtitle?(mark: Mark): string;
  headerAction?: ReactNode;
}

export function MarkList({
  kind,
  marks,
  getSubtitle,
  headerAction,
}: MarkListProps): ReactElement {
  const {t} = useTranslation('saved');
  const {t: tCommon} = useTranslation();
  const {openTab} = useAppNavigation();
  if (marks.length === 0) {
    return (
      <SavedEmptyState
        icon={EMPTY_ICONS[kind]}
        title={t(`${kind}.emptyTitle`)}
        message={t(`${kind}.emptyMessage`)}
        action={{label: tCommon('exploreMap'), onPress: () => openTab('Map')}}
      />
    );
  }
  return (
    <SavedList
      data={marks}
      keyExtractor={getMarkIdentity}
      renderItem={({item}) => (
        <PlaceRow place={item.place} subtitle={getSubtitle?.(item)} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <Text
            variant="secondaryStrong"
            color="textSecondary"
            style={styles.count}>
            {t(`${kind}.count`, {count: marks.length})}
          </Text>
          {headerAction}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  count: {paddingLeft: spacing.xs},
});
