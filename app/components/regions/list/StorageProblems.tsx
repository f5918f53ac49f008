import {type ReactElement, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';

import {useRuntime} from '../../../providers/hooks';
import {Notice} from '../../../ui/Notice';

export function StorageProblems(): ReactElement | null {
  const {t} = useTranslation('regions');
  const {t: tCommon} = useTranslation();
  const {regions} = useRuntime();
  const problems = useSyncExternalStore(regions.subscribe, regions.getProblems);
  return problems.length === 0 ? null : (
    <Notice
      tone="warning"
      icon="warning-outline"
      message={problems.map(problem => t(`problems.${problem}`)).join('\n\n')}
      action={{label: tCommon('dismiss'), onPress: regions.dismissProblems}}
    />
  );
}
