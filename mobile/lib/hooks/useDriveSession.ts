import { useEffect, useState } from 'react';
import { createDriveSession, type DriveSession } from '../drive/driveSession';
import { useRuntime } from './useRuntime';

/** Runs a drive for as long as the calling component is mounted. */
export function useDriveSession(): DriveSession {
  const runtime = useRuntime();
  const [driveSession] = useState(() => createDriveSession(runtime));
  useEffect(() => driveSession.start(), [driveSession]);
  return driveSession;
}
