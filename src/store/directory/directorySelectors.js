import {DEMO_COLLEAGUES} from '../../demo/demoColleagues';
import {createNameIndex, hasNamesake} from '../../parsing';
import {formatFullName, formatShortName} from '../../utils/colleagueNames';
import {createLatestSelector} from '../createLatestSelector';
import {selectIsDemoMode} from '../settings/settingsSlice';
import {selectDirectory} from './directorySlice';

const NO_COLLEAGUES = [];

export function selectColleagues(state) {
  if (selectIsDemoMode(state)) {
    return DEMO_COLLEAGUES;
  }
  return selectDirectory(state).cache?.colleagues ?? NO_COLLEAGUES;
}

export function selectHasDirectory(state) {
  return selectColleagues(state) !== NO_COLLEAGUES;
}

export const selectNameIndex = createLatestSelector([selectColleagues], createNameIndex);

export const selectActiveColleaguesById = createLatestSelector(
  [selectColleagues],
  colleagues =>
    new Map(colleagues.filter(({active}) => active).map(colleague => [colleague.id, colleague])),
);

export function selectHasNamesake(state, colleague) {
  return hasNamesake(colleague, selectNameIndex(state));
}

/** The name of `colleague`, with the patronymic when another colleague has the same name. */
export function selectDisplayName(state, colleague) {
  return selectHasNamesake(state, colleague)
    ? formatFullName(colleague)
    : formatShortName(colleague);
}
