import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../navigation/useAppNavigation';
import type {ButtonProps} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import type {IconName} from '../../ui/Icon';
import type {EmptyKind} from './createSearchRows';
import type {Search} from './useSearch';

const ICONS: Record<EmptyKind, IconName> = {
  noResults: 'search-outline',
  noOfflineResults: 'search-outline',
  noRegions: 'cloud-offline-outline',
  failed: 'alert-circle-outline',
};

interface SearchEmptyStateProps {
  kind: EmptyKind;
  search: Search;
}

export function SearchEmptyState({
  kind,
  search,
}: SearchEmptyStateProps): ReactElement {
  const {t} = useTranslation(['search', 'common']);
  const {openTab} = useAppNavigation();
  const clearAction: ButtonProps = {
    label: t('empty.clear'),
    variant: 'text',
    onPress: () => search.setText(''),
  };
  const actions: Record<EmptyKind, ButtonProps> = {
    noResults: clearAction,
    noOfflineResults: clearAction,
    noRegions: {
      label: t('common:openRegions'),
      onPress: () => openTab('Regions'),
    },
    failed: {label: t('common:retry'), onPress: search.retryOnline},
  };
  return (
    <EmptyState
      icon={ICONS[kind]}
      title={t(`empty.${kind}.title`)}
      message={t(`empty.${kind}.message`, {query: search.query.trim()})}
      action={actions[kind]}
    />
  );
}
