import i18next from 'i18next';

import type {DailyPick} from '../domain/daily/dailyPick';
import {capitalizeText} from '../domain/capitalizeText';
import type {NotificationPayload} from '../services/platform/integrations';

/** One id per date, so that the system can never hold two notifications for it. */
export function getNotificationId({date}: DailyPick): string {
  return `daily-${date}`;
}

export function createNotificationPayload(
  pick: DailyPick,
): NotificationPayload {
  const {description} = pick.place;
  return {
    id: getNotificationId(pick),
    title: i18next.t('daily:notification.title', {title: pick.title}),
    body: description
      ? capitalizeText(description)
      : i18next.t('daily:notification.body'),
  };
}
