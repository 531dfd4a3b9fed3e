import { createContext, use } from 'react';

import type { LocalePreferences, UiPorts } from '../../ports/uiPorts';

export const UiPortsContext = createContext<UiPorts | null>(null);

export function useUiPorts(): UiPorts {
  const uiPorts = use(UiPortsContext);
  if (uiPorts === null) {
    throw new Error('useUiPorts requires a UiPortsContext provider');
  }
  return uiPorts;
}

export function useLocale(): LocalePreferences {
  return useUiPorts().getLocale();
}
