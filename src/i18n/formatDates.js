import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameYear} from 'date-fns/isSameYear';
import {ru} from 'date-fns/locale/ru';
import {subDays} from 'date-fns/subDays';
import i18n from '.';

/** «14:32» */
export function formatTime(date) {
  return format(date, 'HH:mm');
}

/** «сегодня», «вчера», «5 января», or «5 января 2026» in another year than that of `today`. */
export function formatDay(date, today) {
  if (isSameDay(date, today)) {
    return i18n.t('dates.today');
  }
  if (isSameDay(date, subDays(today, 1))) {
    return i18n.t('dates.yesterday');
  }
  return format(date, isSameYear(date, today) ? 'd MMMM' : 'd MMMM y', {locale: ru});
}

/** «сегодня в 09:02» */
export function formatDayAndTime(date, today) {
  return i18n.t('dates.dayAndTime', {day: formatDay(date, today), time: formatTime(date)});
}
