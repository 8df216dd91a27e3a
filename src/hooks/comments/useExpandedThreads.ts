import { useState } from 'react';

/** Which comments show their replies. It lives outside the rows, because the list recycles them. */
export function useExpandedThreads() {
  const [expandedIds, setExpandedIds] = useState<string[]>([]);

  function setExpanded(commentId: string, isExpanded: boolean): void {
    setExpandedIds((ids) =>
      isExpanded ? [...ids, commentId] : ids.filter((id) => id !== commentId),
    );
  }

  return { expandedIds, setExpanded };
}
