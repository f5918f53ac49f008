import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {sizes} from '../../../styles/tokens';
import {Icon, type IconName} from '../../../ui/Icon';
import {Touchable} from '../../../ui/Touchable';
import type {Action} from '../../../ui/types';
import {useSurfaceStyle} from '../../../ui/useSurfaceStyle';

const DISC_DIAMETER = 34;

interface PhotoButtonProps extends Action {
  icon: IconName;
  style?: StyleProp<ViewStyle>;
}

/** An icon button whose disc is smaller than its touch target, so that it hides less of the photo. */
export function PhotoButton({
  icon,
  label,
  onPress,
  style,
}: PhotoButtonProps): ReactElement {
  const floatingStyle = useSurfaceStyle('floating');
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.target, style]}>
      <View style={[styles.disc, floatingStyle]}>
        <Icon name={icon} size={19} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {padding: (sizes.touchTarget - DISC_DIAMETER) / 2},
  disc: {
    width: DISC_DIAMETER,
    height: DISC_DIAMETER,
    borderRadius: DISC_DIAMETER / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
