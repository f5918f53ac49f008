import {useState} from 'react';

import {useAppDispatch} from '../../redux/hooks';
import {
  restoreBackupFile,
  shareBackupFile,
} from '../../redux/saved/backupThunks';
import type {ExportStatus} from '../../services/backup/exportBackup';
import type {RestoreResult} from '../../services/backup/restoreBackup';

type TaskStatus = 'idle' | 'running' | 'failed';

export type ExportState = ExportStatus | TaskStatus;
export type RestoreState = RestoreResult | {status: TaskStatus};

interface BackupControls {
  exportState: ExportState;
  restoreState: RestoreState;
  exportFile(): void;
  restoreFile(): void;
}

export function useBackup(): BackupControls {
  const dispatch = useAppDispatch();
  const [exportState, setExportState] = useState<ExportState>('idle');
  const [restoreState, setRestoreState] = useState<RestoreState>({
    status: 'idle',
  });
  return {
    exportState,
    restoreState,
    exportFile() {
      setExportState('running');
      dispatch(shareBackupFile()).then(setExportState, () =>
        setExportState('failed'),
      );
    },
    restoreFile() {
      setRestoreState({status: 'running'});
      dispatch(restoreBackupFile()).then(setRestoreState, () =>
        setRestoreState({status: 'failed'}),
      );
    },
  };
}
