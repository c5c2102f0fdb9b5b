import {domainToUnicode} from 'node:url';
import {icons as ionicons} from '@iconify-json/ion';

const utcDateFormat = new Intl.DateTimeFormat('ru', {
  dateStyle: 'long',
  timeStyle: 'short',
  timeZone: 'UTC',
});

export function renderIcon(iconName) {
  const {body} = ionicons.icons[iconName];
  return `<svg class="icon" viewBox="0 0 512 512" aria-hidden="true">${body}</svg>`;
}

/** The page's script replaces this text with the time in the browser's zone. */
export function formatUtcDate(date) {
  return `${utcDateFormat.format(date)} UTC`;
}

export function formatHost(url) {
  return domainToUnicode(new URL(url).hostname);
}

export function getInitials(fullName) {
  return fullName
    .split(' ', 2)
    .map(([firstCharacter]) => firstCharacter.toUpperCase())
    .join('');
}
