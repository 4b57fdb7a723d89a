import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { exportBackup } from '../Redux/thunks/backupThunks';

/** exportStatus is 'idle', 'exporting', 'saved', 'cancelled' or 'failed'. */
export function useBackupExport() {
  const dispatch = useDispatch();
  const [exportStatus, setExportStatus] = useState('idle');

  async function startExport() {
    setExportStatus('exporting');
    setExportStatus(await dispatch(exportBackup()));
  }

  return { exportStatus, startExport };
}
