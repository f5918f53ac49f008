import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import {useAppSelector} from '../../redux/hooks';
import {selectDataProblem} from '../../redux/savedSlice';
import {Notice} from '../../ui/Notice';
import type {Action} from '../../ui/types';

interface DataProblemNoticeProps {
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing unless a file of the user's data was damaged or unreadable. */
export function DataProblemNotice(
  props: DataProblemNoticeProps,
): ReactElement | null {
  const {t} = useTranslation('saved');
  const problem = useAppSelector(selectDataProblem);
  return (
    problem && (
      <Notice
        {...props}
        icon="warning-outline"
        tone="warning"
        message={t(`problem.${problem}`)}
      />
    )
  );
}
