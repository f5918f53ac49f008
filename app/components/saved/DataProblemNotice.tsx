import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import {useRuntime} from '../../providers/hooks';
import {useAppSelector} from '../../redux/hooks';
import {selectDataProblem} from '../../redux/savedSlice';
import {Notice} from '../../ui/Notice';

/** Renders nothing unless a file of the user's data was damaged or unreadable. */
export function DataProblemNotice({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const {t} = useTranslation('saved');
  const {t: tCommon} = useTranslation();
  const {userData} = useRuntime();
  const problem = useAppSelector(selectDataProblem);

  function dismissProblem(): void {
    // If the dismissal is not saved, the next launch shows the notice again.
    userData.dismissProblem().catch(() => undefined);
  }

  return (
    problem && (
      <Notice
        icon="warning-outline"
        tone="warning"
        message={t(`problem.${problem}`)}
        action={{label: tCommon('dismiss'), onPress: dismissProblem}}
        style={style}
      />
    )
  );
}
