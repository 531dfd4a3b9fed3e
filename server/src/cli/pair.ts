import { buildPairingLink, serverUrlSchema } from '@trip-recorder/contract';
import qrcode from 'qrcode-terminal';

import { describeError } from '../describeError.ts';
import { readSettings, tokenSettingSchema } from '../settings.ts';

const USAGE = 'Usage: API_TOKEN=TOKEN npm run server:pair -- https://trips.example.org';

function parseServerUrl(commandArguments: string[]): string {
  if (commandArguments.length !== 1) {
    throw new Error(`expected 1 argument, received ${commandArguments.length}`);
  }
  const result = serverUrlSchema.safeParse(commandArguments[0]);
  if (!result.success) {
    throw new Error(`URL: ${result.error.issues[0]?.message}`);
  }
  return result.data;
}

try {
  const serverUrl = parseServerUrl(process.argv.slice(2));
  const { API_TOKEN } = readSettings(tokenSettingSchema, process.env);
  const link = buildPairingLink({ serverUrl, token: API_TOKEN });
  qrcode.generate(link, { small: true });
  console.log("Scan the code with the phone's camera. It holds your token, so keep it private.");
  console.log(link);
} catch (error) {
  console.error(`${describeError(error)}\n${USAGE}`);
  process.exitCode = 1;
}
