import type { ServicePorts } from '../../src/ports/servicePorts';
import type { ServiceContext } from '../../src/services/context';
import { createContextLoader } from '../../src/services/openContext';
import { handleFixes } from '../../src/services/triggers';
import type { FakeDevice } from '../fakes/fakeDevice';

/** The app's real services on a fake phone. */
export type SimulatedApp = { device: FakeDevice; context: ServiceContext };

/** Does what the production entry does at process start, and returns the context loader. */
export function startAppProcess(
  device: FakeDevice,
  ports: Pick<ServicePorts, 'openConnection' | 'http'> & Partial<ServicePorts>,
): () => Promise<ServiceContext> {
  const loadContext = createContextLoader({ ...device, ...ports });
  device.location.onFixes = async (fixes) => handleFixes(await loadContext(), fixes);
  return loadContext;
}
