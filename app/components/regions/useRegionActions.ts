import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import type {Region} from '../../domain/region/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useRuntime} from '../../providers/hooks';
import {useAppDispatch} from '../../redux/hooks';
import {mapFocusRequested} from '../../redux/mapSlice';
import type {RegionCommands} from '../../services/download/types';
import {showToast} from '../../ui/toast';
import {STORAGE_USAGE_KEY} from './list/useStorageUsage';

interface RegionActions {
  /** Reports a rejection in a toast, and then measures the storage again. */
  runCommand(command: (commands: RegionCommands) => Promise<unknown>): void;
  showOnMap(region: Region): void;
}

export function useRegionActions(): RegionActions {
  const {t} = useTranslation('regions');
  const {regions} = useRuntime();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const {openTab} = useAppNavigation();
  return {
    runCommand(command) {
      void command(regions)
        .catch(() => showToast(t('commandFailed')))
        .then(() =>
          queryClient.invalidateQueries({queryKey: [STORAGE_USAGE_KEY]}),
        );
    },
    showOnMap({bbox}) {
      dispatch(mapFocusRequested({bbox}));
      openTab('Map');
    },
  };
}
