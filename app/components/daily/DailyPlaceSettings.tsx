import {parseISO} from 'date-fns/parseISO';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useFormatters} from '../../providers/useFormatters';
import {useUpdateSettings} from '../../providers/useUpdateSettings';
import {selectActiveNotifyTime} from '../../redux/dailySlice';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {requestPermission} from '../../redux/permissions';
import {selectSettings} from '../../redux/settingsSlice';
import {spacing} from '../../styles/tokens';
import {ListGroup} from '../../ui/ListGroup';
import {ListRow} from '../../ui/ListRow';
import {Notice} from '../../ui/Notice';
import {TimePicker} from '../../ui/overlay/TimePicker';
import {SwitchRow} from '../../ui/SwitchRow';
import {TodayPlaceRow} from './TodayPlaceRow';
import {useDailyNotice} from './useDailyNotice';

/** Any date without a daylight-saving change serves to format a time of day. */
const REFERENCE_DATE = '2001-01-10';

export function DailyPlaceSettings(): ReactElement {
  const {t} = useTranslation('daily');
  const {formatTime} = useFormatters();
  const dispatch = useAppDispatch();
  const updateSettings = useUpdateSettings();
  const {notifyTime} = useAppSelector(selectSettings);
  const isOn = useAppSelector(selectActiveNotifyTime) !== null;
  const notice = useDailyNotice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function setEnabled(notifyEnabled: boolean): Promise<void> {
    if (notifyEnabled) {
      await dispatch(requestPermission('notifications'));
    }
    // Saved after a refusal too, so that granting the permission later is enough.
    updateSettings({notifyEnabled});
  }

  return (
    <View style={styles.section}>
      <ListGroup title={t('title')}>
        <TodayPlaceRow />
        <SwitchRow
          icon="notifications-outline"
          label={t('enabled')}
          isOn={isOn}
          onChange={setEnabled}
        />
        <ListRow
          icon="time-outline"
          label={t('time')}
          value={formatTime(parseISO(`${REFERENCE_DATE}T${notifyTime}`))}
          hasChevron
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      {notice && <Notice tone="warning" {...notice} />}
      <TimePicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('timeTitle')}
        value={notifyTime}
        onChange={value => updateSettings({notifyTime: value})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
});
