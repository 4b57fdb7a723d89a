import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { pickBackup } from '../Redux/thunks/backupThunks';

/** Holds the `backup` or the `error` of the last picked file. Cancelling keeps it. */
export function useBackupPicker() {
  const dispatch = useDispatch();
  const [isPicking, setIsPicking] = useState(false);
  const [result, setResult] = useState({});

  async function pickFile() {
    setIsPicking(true);
    const nextResult = await dispatch(pickBackup());
    setResult(nextResult ?? result);
    setIsPicking(false);
  }

  return { ...result, isPicking, pickFile };
}
