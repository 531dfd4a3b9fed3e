import { evaluate } from '@tanstack/react-form';
import { useEffect, useRef } from 'react';

import { serverInputSchema } from '../../domain/setupInput';
import { useSchemaForm } from '../components/form/useSchemaForm';
import type { ServerForm, StoredServer } from './setupValues';

/** Follows the stored server. Only a server that was saved elsewhere, by pairing, replaces edits. */
export function useServerForm(stored: StoredServer): ServerForm {
  const form = useSchemaForm(serverInputSchema, stored.values);
  const { hasChanges, savedValues, resetForm } = form;
  const appliedRef = useRef(stored);
  useEffect(() => {
    const applied = appliedRef.current;
    if (stored === applied || (hasChanges && stored.revision === applied.revision)) {
      return;
    }
    appliedRef.current = stored;
    if (!evaluate(stored.values, savedValues)) {
      resetForm(stored.values);
    }
  }, [stored, hasChanges, savedValues, resetForm]);
  return form;
}
