import {PORTAL_ERROR, PortalError} from './PortalError';
import {colleagueSchema} from './responseSchemas';

const MAX_COLLEAGUE_COUNT = 50000;

/** Returns the well-formed `entries`, one for each id. */
export function filterValidColleagues(entries) {
  const colleaguesById = new Map();
  for (const entry of entries) {
    const colleague = colleagueSchema.safeParse(entry).data;
    if (colleague) {
      colleaguesById.set(colleague.id, colleague);
    }
  }
  return [...colleaguesById.values()];
}

/** Validates the `colleagues` of a directory response. */
export function parseColleagues(entries) {
  if (entries.length > MAX_COLLEAGUE_COUNT) {
    throw new PortalError(PORTAL_ERROR.directoryTooLarge);
  }
  const colleagues = filterValidColleagues(entries);
  if (entries.length > 0 && colleagues.length === 0) {
    throw new PortalError(PORTAL_ERROR.unexpectedResponse);
  }
  return colleagues;
}
