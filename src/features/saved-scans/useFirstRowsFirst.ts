import { useEffect, useState } from 'react';

import type { ListView } from './listView';

const SCREENFUL = 8;
const REST_AFTER_MS = 150;

/**
 * After a sort or a filter, gives one screenful until that has been drawn. A list would otherwise draw
 * several screens of new rows before it showed any.
 */
export function useFirstRowsFirst<Row>(rows: Row[] | undefined, view: ListView, isCurrent: boolean) {
  const choice = JSON.stringify({ ...view, seesHalal: undefined });
  const [drawn, setDrawn] = useState(choice);
  useEffect(() => {
    if (!isCurrent) return;
    const timer = setTimeout(() => setDrawn(choice), REST_AFTER_MS);
    return () => clearTimeout(timer);
  }, [choice, isCurrent]);
  return drawn === choice ? rows : rows?.slice(0, SCREENFUL);
}
