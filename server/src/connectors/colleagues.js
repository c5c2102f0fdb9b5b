function normalizeText(text) {
  return (text ?? '').replace(/\s+/g, ' ').trim();
}

/** Builds a directory entry from profile fields, which may be missing or padded with spaces. */
export function createColleague(profile) {
  return {
    id: profile.id,
    firstName: normalizeText(profile.firstName),
    lastName: normalizeText(profile.lastName),
    middleName: normalizeText(profile.middleName) || null,
    department: normalizeText(profile.department) || null,
    position: normalizeText(profile.position) || null,
    active: profile.active,
  };
}

export function formatFullName({firstName, lastName}) {
  return normalizeText(`${firstName ?? ''} ${lastName ?? ''}`);
}

/** An account without a name cannot be addressed by voice. */
export function hasName(colleague) {
  return formatFullName(colleague) !== '';
}
