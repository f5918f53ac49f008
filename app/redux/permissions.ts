import type {
  PermissionName,
  PermissionStatus,
} from '../services/platform/device';
import {permissionChanged, selectPermission} from './deviceSlice';
import type {AppThunk} from './store';

/** If the check fails, the status stays as it was. */
export function refreshPermission(
  name: PermissionName,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const status = await services.permissions
      .check(name)
      .catch(() => selectPermission(getState(), name));
    // Android's check reports a blocked permission as requestable.
    const isStillBlocked =
      status === 'requestable' &&
      selectPermission(getState(), name) === 'blocked';
    if (!isStillBlocked) {
      dispatch(permissionChanged({name, status}));
    }
  };
}

/** Shows the system prompt if the OS still allows it. If the prompt fails, the status stays as it was. */
export function requestPermission(
  name: PermissionName,
): AppThunk<Promise<PermissionStatus>> {
  return async (dispatch, getState, {services}) => {
    const status = await services.permissions
      .request(name)
      .catch(() => selectPermission(getState(), name));
    dispatch(permissionChanged({name, status}));
    return status;
  };
}
