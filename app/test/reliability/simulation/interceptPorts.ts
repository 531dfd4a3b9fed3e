import type { FakeDevice } from '../../../dev/fakes/fakeDevice';
import type { HttpClient } from '../../../src/ports/httpClient';
import type { ServicePorts } from '../../../src/ports/servicePorts';

/** Runs instead of each asynchronous port call. */
export type Interceptor = (
  portName: string,
  methodName: string,
  call: () => Promise<unknown>,
) => Promise<unknown>;

export const DEVICE_PORT_NAMES = [
  'credentialStore',
  'health',
  'location',
  'network',
  'photoFiles',
  'photoSource',
] as const;

/** These return no promise and change nothing that outlives the process. */
const SYNCHRONOUS_METHOD_NAMES = ['subscribe', 'getUri'];

function interceptPort<Port extends object>(name: string, port: Port, intercept: Interceptor) {
  const methods = Object.entries(port)
    .filter(
      ([key, value]) => typeof value === 'function' && !SYNCHRONOUS_METHOD_NAMES.includes(key),
    )
    .map(([key, method]) => [
      key,
      (...parameters: unknown[]) => intercept(name, key, () => method(...parameters)),
    ]);
  return { ...port, ...Object.fromEntries(methods) } as Port;
}

/** Routes every asynchronous call of every port, each SQL statement included, to `intercept`. */
export function interceptPorts(
  device: FakeDevice,
  { http, openConnection }: { http: HttpClient } & Pick<ServicePorts, 'openConnection'>,
  intercept: Interceptor,
) {
  return {
    ...Object.fromEntries(
      DEVICE_PORT_NAMES.map((name) => [name, interceptPort(name, device[name], intercept)]),
    ),
    http: interceptPort('http', http, intercept),
    openConnection: async () => interceptPort('sql', await openConnection(), intercept),
  };
}
