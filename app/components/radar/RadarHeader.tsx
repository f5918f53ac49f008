import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {RADAR_RADII_M} from '../../domain/settings/settings';
import {useFormatters} from '../../providers/useFormatters';
import {sizes, spacing} from '../../styles/tokens';
import {Icon} from '../../ui/Icon';
import {Notice} from '../../ui/Notice';
import {OptionSheet} from '../../ui/overlay/OptionSheet';
import {SegmentedControl} from '../../ui/SegmentedControl';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {SlowConnectionNotice} from '../place/SlowConnectionNotice';
import {RadarDial} from './RadarDial';
import {type Radar, RADAR_ORDERS} from './useRadar';

function OrderPicker({radar}: {radar: Radar}): ReactElement {
  const {t} = useTranslation('radar');
  const [isOpen, setIsOpen] = useState(false);
  const orderName = t(`order.${radar.order}`);
  return (
    <>
      <Touchable
        aria-label={t('order.label', {order: orderName})}
        onPress={() => setIsOpen(true)}
        style={styles.order}>
        <Text variant="secondaryStrong" color="accentText">
          {orderName}
        </Text>
        <Icon name="chevron-down" size={16} color="accentText" />
      </Touchable>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('order.title')}
        options={RADAR_ORDERS.map(value => ({
          value,
          label: t(`order.${value}`),
        }))}
        value={radar.order}
        onChange={radar.setOrder}
      />
    </>
  );
}

export function RadarHeader({radar}: {radar: Radar}): ReactElement {
  const {t} = useTranslation(['radar', 'common']);
  const {formatDistance} = useFormatters();
  const {status, hits, isCountPartial} = radar;
  const isWaiting = status === 'locating' || status === 'searching';
  const hasList = isWaiting || status === 'listing';
  return (
    <View>
      <RadarDial hits={hits} range={radar.range} />
      <View style={styles.radii}>
        <SegmentedControl
          label={t('radius')}
          options={RADAR_RADII_M.map(value => ({
            value,
            label: formatDistance(value),
          }))}
          value={radar.radiusM}
          onChange={radar.setRadiusM}
        />
      </View>
      {hasList && (
        <View style={styles.countLine}>
          <Text variant="bodyStrong" style={styles.count}>
            {isWaiting
              ? t(status)
              : t(isCountPartial ? 'partialCount' : 'count', {
                  count: hits.length,
                })}
          </Text>
          {!isWaiting && <OrderPicker radar={radar} />}
        </View>
      )}
      {radar.isSlow && <SlowConnectionNotice style={styles.notice} />}
      {status === 'listing' && radar.hasFailed && (
        <Notice
          tone="warning"
          message={t('failed.partial')}
          action={{label: t('common:retry'), onPress: radar.retry}}
          style={styles.notice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  radii: {marginTop: spacing.md},
  countLine: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  count: {flexShrink: 1},
  order: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  notice: {marginBottom: spacing.sm},
});
