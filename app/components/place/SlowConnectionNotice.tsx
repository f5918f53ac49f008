import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../ui/Notice';

export function SlowConnectionNotice({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Notice
      icon="hourglass-outline"
      message={t('slowConnection')}
      style={style}
    />
  );
}
