import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Itinerary} from '../../../domain/itinerary/types';
import type {ListRowProps} from '../../../ui/ListRow';
import {ActionSheet} from '../../../ui/overlay/ActionSheet';
import {useItineraryActions} from './useItineraryActions';
import {NameDialog} from './NameDialog';

interface ItineraryMenuProps {
  isOpen: boolean;
  onClose(): void;
  /** If it is given, Rename and Delete follow `actions`. */
  itinerary: Itinerary | undefined;
  actions: readonly ListRowProps[];
}

export function ItineraryMenu({
  itinerary,
  actions,
  ...sheetProps
}: ItineraryMenuProps): ReactElement {
  const {t} = useTranslation('route');
  const {t: tCommon} = useTranslation();
  const {setName, deleteWithUndo} = useItineraryActions();
  const [renamedItinerary, setRenamedItinerary] = useState<Itinerary | null>(
    null,
  );
  const itineraryActions: ListRowProps[] = itinerary
    ? [
        {
          label: tCommon('rename'),
          icon: 'pencil-outline',
          onPress: () => setRenamedItinerary(itinerary),
        },
        {
          label: t('itinerary.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => deleteWithUndo(itinerary),
        },
      ]
    : [];
  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={itinerary?.name ?? t('title')}
        actions={[...actions, ...itineraryActions]}
      />
      {renamedItinerary && (
        <NameDialog
          isOpen
          onClose={() => setRenamedItinerary(null)}
          title={t('itinerary.renameTitle')}
          initialValue={renamedItinerary.name}
          onSubmit={name => setName(renamedItinerary, name)}
        />
      )}
    </>
  );
}
