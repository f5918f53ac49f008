import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {replaceDraft} from '../../../redux/route/draftThunks';
import {
  pendingDraftChanged,
  selectPendingDraft,
} from '../../../redux/routeSlice';
import type {ButtonProps} from '../../../ui/Button';
import {Dialog} from '../../../ui/overlay/Dialog';
import type {RouteBuilder} from '../builder/useRouteBuilder';
import {useItineraryActions} from '../itineraries/useItineraryActions';

/** Opens while another route waits to replace a draft that has unsaved changes. */
export function ReplaceDraftDialog({
  name,
  hasEnoughStops,
}: Pick<RouteBuilder, 'name' | 'hasEnoughStops'>): ReactElement | null {
  const {t} = useTranslation('route');
  const {saveDraftAs} = useItineraryActions();
  const dispatch = useAppDispatch();
  const pendingDraft = useAppSelector(selectPendingDraft);
  if (pendingDraft === null) {
    return null;
  }

  const keepDraft = () => dispatch(pendingDraftChanged(null));
  const saveButton: ButtonProps = {
    label: t('replace.save'),
    onPress: async () => {
      // Closing first prevents a second press from saving a second copy.
      keepDraft();
      if (await saveDraftAs(name)) {
        dispatch(replaceDraft(pendingDraft));
      }
    },
  };
  return (
    <Dialog
      isOpen
      onClose={keepDraft}
      title={t('replace.title')}
      message={t('replace.message')}
      buttons={[
        {label: t('replace.keep'), variant: 'secondary', onPress: keepDraft},
        {
          label: t('replace.discard'),
          variant: 'destructive',
          onPress: () => dispatch(replaceDraft(pendingDraft)),
        },
        ...(hasEnoughStops ? [saveButton] : []),
      ]}
    />
  );
}
