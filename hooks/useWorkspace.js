import { createContext, use } from 'react';

export const WorkspaceContext = createContext(null);

/** Returns the workspace of offline/workspace.js, or null on the sign-in screens. */
export function useWorkspace() {
  return use(WorkspaceContext);
}
