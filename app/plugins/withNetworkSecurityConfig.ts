import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'network_security_config';

// The format cannot express address ranges, so `serverUrlSchema` limits http to local hosts.
const NETWORK_SECURITY_CONFIG = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

const withResourceFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${RESOURCE_NAME}.xml`), NETWORK_SECURITY_CONFIG);
      return modConfig;
    },
  ]);

const withManifestReference: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

/** Makes Android trust the certificate authorities that the user installed, as iOS does. */
const withNetworkSecurityConfig: ConfigPlugin = (config) =>
  withManifestReference(withResourceFile(config));

export default withNetworkSecurityConfig;
