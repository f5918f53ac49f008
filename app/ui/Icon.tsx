import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import type {ComponentProps, ReactElement} from 'react';

import type {ColorName} from '../styles/colors';
import {useTheme} from '../styles/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({
  name,
  size = 20,
  color = 'textPrimary',
}: IconProps): ReactElement {
  const {colors} = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
