import { useEffect, useId, useSyncExternalStore } from 'react';

/** The mounted views that have been active, most recently activated first. */
let viewIds: string[] = [];
const listeners = new Set<() => void>();

function subscribeToOwner(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function setClaim(viewId: string, isClaimed: boolean): void {
  const otherIds = viewIds.filter((id) => id !== viewId);
  viewIds = isClaimed ? [viewId, ...otherIds] : otherIds;
  listeners.forEach((listener) => listener());
}

/**
 * Whether this view may mount a `<Camera>`. Mounting or unmounting one unbinds every CameraX
 * session in the process, and `isActive` does not bind it again, so only one may exist at a time.
 */
export function useCameraOwnership(isActive: boolean): boolean {
  const viewId = useId();
  useEffect(() => {
    if (isActive) setClaim(viewId, true);
  }, [viewId, isActive]);
  useEffect(() => () => setClaim(viewId, false), [viewId]);
  return useSyncExternalStore(subscribeToOwner, () => viewIds[0] === viewId);
}
