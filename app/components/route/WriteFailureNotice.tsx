import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  selectHasWriteFailed,
  updateRouteDocument,
} from '../../redux/routeSlice';
import {Notice} from '../../ui/Notice';

/** Renders nothing unless the last write of the draft and the walk failed. */
export function WriteFailureNotice(): ReactElement | null {
  const {t} = useTranslation('route');
  const {t: tCommon} = useTranslation();
  const dispatch = useAppDispatch();
  return useAppSelector(selectHasWriteFailed) ? (
    <Notice
      tone="error"
      message={t('notices.writeFailed')}
      action={{
        label: tCommon('retry'),
        onPress: () => dispatch(updateRouteDocument({})),
      }}
    />
  ) : null;
}
