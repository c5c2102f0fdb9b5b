import {PERMISSION_STATUS} from '../../src/services/permissionStatus';

/** A system permission. While `status` is undetermined, a request sets it to `promptAnswer`. */
export function createFakePermission() {
  const permission = {
    status: PERMISSION_STATUS.granted,
    promptAnswer: PERMISSION_STATUS.granted,
    requestAccess() {
      if (permission.status === PERMISSION_STATUS.undetermined) {
        permission.status = permission.promptAnswer;
      }
      return permission.status;
    },
  };
  return permission;
}
