import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import type {Settings} from '../domain/settings/settings';
import {useAppDispatch} from '../redux/hooks';
import {updateSettings} from '../redux/settingsSlice';
import {showToast} from '../ui/toast';

/** Returns a function that saves settings and tells the user about a failure. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return useCallback(
    changes => {
      dispatch(updateSettings(changes)).catch(() => showToast(t('saveFailed')));
    },
    [dispatch, t],
  );
}
