import {
  exportBackup,
  type ExportStatus,
} from '../../services/backup/exportBackup';
import {
  restoreBackup,
  type RestoreResult,
} from '../../services/backup/restoreBackup';
import {selectPermission} from '../deviceSlice';
import {selectSettings, updateSettings} from '../settingsSlice';
import type {AppThunk} from '../store';

export function shareBackupFile(): AppThunk<Promise<ExportStatus>> {
  return (_, getState, runtime) =>
    exportBackup(runtime, selectSettings(getState()));
}

/** Merges the picked file and applies its settings, which never include usage data. */
export function restoreBackupFile(): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, getState, runtime) => {
    const result = await restoreBackup(runtime);
    if (result.status === 'restored') {
      const canNotify =
        selectPermission(getState(), 'notifications') === 'granted';
      const notifyEnabled = result.settings.notifyEnabled && canNotify;
      await dispatch(updateSettings({...result.settings, notifyEnabled}));
    }
    return result;
  };
}
