import {PORTAL_ERROR, PortalError} from './PortalError';
import {colleagueSchema} from './responseSchemas';

const MAX_COLLEAGUE_COUNT = 50000;

/** Returns the well-formed entries of a directory response, one for each id. */
export function parseColleagues(entries) {
  if (entries.length > MAX_COLLEAGUE_COUNT) {
    throw new PortalError(PORTAL_ERROR.directoryTooLarge);
  }

  const colleaguesById = new Map();
  for (const entry of entries) {
    const colleague = colleagueSchema.safeParse(entry).data;
    if (colleague) {
      colleaguesById.set(colleague.id, colleague);
    }
  }

  if (entries.length > 0 && colleaguesById.size === 0) {
    throw new PortalError(PORTAL_ERROR.unexpectedResponse);
  }
  return [...colleaguesById.values()];
}
