import {PORTAL_ERROR, PortalError} from './PortalError';

export const MAX_COLLEAGUE_COUNT = 50000;

const TEXT_FIELDS = ['firstName', 'lastName', 'middleName', 'department', 'position'];

// Not a zod schema: at 10,000 colleagues, one would take most of the launch time.
function parseColleague(entry) {
  const isWellFormed =
    typeof entry?.id === 'string' &&
    typeof entry.active === 'boolean' &&
    TEXT_FIELDS.every(field => typeof (entry[field] ?? '') === 'string');
  if (!isWellFormed) {
    return null;
  }

  const colleague = {
    id: entry.id,
    firstName: entry.firstName?.trim() ?? '',
    lastName: entry.lastName?.trim() ?? '',
    middleName: entry.middleName?.trim() || null,
    department: entry.department?.trim() || null,
    position: entry.position?.trim() || null,
    active: entry.active,
  };
  return colleague.id && (colleague.firstName || colleague.lastName) ? colleague : null;
}

/** Returns the well-formed `entries`, one for each id. */
export function filterValidColleagues(entries) {
  const colleaguesById = new Map();
  for (const entry of entries) {
    const colleague = parseColleague(entry);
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
