import {lruMemoize} from '@reduxjs/toolkit';
import i18next from 'i18next';

import {createFormatters, type Formatters} from '../common/createFormatters';
import type {Units} from '../domain/settings/settings';
import {useAppSelector} from '../redux/hooks';
import {selectUnits} from '../redux/settingsSlice';
import {useServices} from './hooks';

// Shared by all rows, because Intl constructors are slow on Hermes.
const getFormatters = lruMemoize(
  (locale: string, units: Units, uses24HourClock: boolean) =>
    createFormatters({
      t: i18next.getFixedT(locale, 'common'),
      locale,
      units,
      uses24HourClock,
    }),
);

export function useFormatters(): Formatters {
  const {device} = useServices();
  const units = useAppSelector(selectUnits);
  return getFormatters(i18next.language, units, device.uses24HourClock());
}
