import { memo } from 'react';

/**
 * Keeps the children of its last render while `isFrozen`, so that content that nobody can see costs nothing.
 * They stay mounted, and still render for their own state.
 */
export const Frozen = memo(
  function Frozen({ children }) {
    return children;
  },
  (_, { isFrozen }) => isFrozen,
);
