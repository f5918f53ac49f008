import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../providers/useFormatters';
import {useAppSelector} from '../../redux/hooks';
import {selectVisits} from '../../redux/savedSlice';
import {MarkList} from './MarkList';

export function SeenList(): ReactElement {
  const {t} = useTranslation('saved');
  const {formatDate} = useFormatters();
  const visits = useAppSelector(selectVisits);
  return (
    <MarkList
      kind="visits"
      marks={visits}
      getSubtitle={visit =>
        t('visits.date', {date: formatDate(new Date(visit.markedAt))})
      }
    />
  );
}
