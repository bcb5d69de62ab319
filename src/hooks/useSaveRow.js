import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useAccountMutation } from './useAccountMutation';

/**
 * Returns a mutation that updates existingRow with its variables, or creates a
 * row if there is none. A repeated create returns the first attempt's row
 * unchanged, so a retry is followed by an update that applies later edits.
 */
export const useSaveRow = ({
  existingRow,
  createRow,
  updateRow,
  invalidates,
}) => {
  const [id] = useState(() => existingRow?.id ?? createUuid());
  const attemptCount = useRef(0);

  return useAccountMutation({
    invalidates,
    mutationFn: async (http, values) => {
      attemptCount.current += 1;
      if (!existingRow) {
        await createRow(http, { id, ...values });
      }
      if (existingRow || attemptCount.current > 1) {
        await updateRow(http, { id, ...values });
      }
    },
  });
};
