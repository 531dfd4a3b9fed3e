import { configure, fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import type { UiPorts } from '../../src/ports/uiPorts';
import type { ServiceContext } from '../../src/services/context';
import { App } from '../../src/ui/App';
import { SvgTrackMap } from '../../src/ui/map/SvgTrackMap';
import type { TestApp } from './createTestApp';
import { WAIT_TIMEOUT_MS, waitUntil } from './waitUntil';

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

export type RenderOptions = {
  /** Replaces the loader, for example with one that rejects. */
  loadContext?: () => Promise<ServiceContext>;
  uiPorts?: Partial<UiPorts>;
};

/** Mounts the real app and resolves once the splash screen is hidden. `app.restart()` unmounts it. */
export async function renderApp(app: TestApp, { loadContext, uiPorts }: RenderOptions = {}) {
  // SQLite and HTTP update the screens at times that no act() scope can enclose, so React schedules
  // those updates as it does on a phone. Assert with `findBy*` and `waitFor`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const { ui } = app.device;
  ui.isSplashScreenVisible = true;
  const { unmount } = render(
    <App
      loadContext={loadContext ?? (async () => app.context)}
      uiPorts={{ ...ui, TrackMap: SvgTrackMap, ...uiPorts }}
    />,
  );
  app.onProcessEnd(unmount);
  await waitUntil(() => !ui.isSplashScreenVisible);

  const user = userEvent.setup();
  return {
    user,
    async pressButton(name: string | RegExp): Promise<void> {
      await user.press(await screen.findByRole('button', { name, disabled: false }));
    },
    async openTab(name: 'Status' | 'Queue' | 'Photos' | 'Setup'): Promise<void> {
      // The navigator gives its tabs the role `button` on iOS and `tab` on Android.
      const label = new RegExp(`^${name}(, .* waiting)?$`);
      // `user.press` holds for 130 ms, which a busy event loop can stretch into a long press.
      fireEvent.press(await screen.findByRole(/^(tab|button)$/, { name: label }));
    },
    /** Replaces the text of the field with this label. */
    async typeInto(label: string | RegExp, text: string): Promise<void> {
      await user.paste(await screen.findByLabelText(label), text);
    },
  };
}
