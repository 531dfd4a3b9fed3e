/** The user's commands, each calling the service that its screen calls. */
import type { IssueCode } from '../../../src/domain/issues';
import type { ItemKind } from '../../../src/domain/queue';
import type { Mode } from '../../../src/domain/settings';
import type { Circle } from '../../../src/domain/zone';
import type { ServiceContext } from '../../../src/services/context';
import { deleteItem, deletePositions } from '../../../src/services/editQueue';
import { retryIssue } from '../../../src/services/retryIssue';
import { forgetServer, saveMode, saveServer } from '../../../src/services/saveSettings';
import { saveZone } from '../../../src/services/saveZone';
import { sendNow } from '../../../src/services/sendNow';
import { deleteZone } from '../../../src/storage/zoneRepository';
import { selectByIndex } from './dataActions';
import type { Phone } from './phone';
import { listItems } from './snapshot';

export const SERVER_URLS = ['https://first.example', 'https://second.example'];

export const ZONE_NAME = 'Secret zone';

export const getServerToken = (serverUrl: string) => `token-of-${new URL(serverUrl).host}`;

async function runCommand<Result>(
  { history, loadContext }: Phone,
  name: string,
  command: (context: ServiceContext) => Promise<Result>,
): Promise<Result> {
  const runningCommand = { name };
  history.runningCommands.add(runningCommand);
  try {
    return await command(await loadContext());
  } finally {
    history.runningCommands.delete(runningCommand);
  }
}

export const USER_ACTIONS = {
  sendNow: (phone: Phone) => runCommand(phone, 'send', (context) => sendNow(context)),

  retryIssue: (phone: Phone, code: IssueCode) =>
    runCommand(phone, 'retry', (context) => retryIssue(context, code)),

  saveMode: async (phone: Phone, mode: Mode) => saveMode(await phone.loadContext(), mode),

  async saveServer(phone: Phone, serverUrl: string) {
    const config = { serverUrl, token: getServerToken(serverUrl), extraHeaders: [] };
    await saveServer(await phone.loadContext(), config);
  },

  forgetServer: async (phone: Phone) => forgetServer(await phone.loadContext()),

  async deleteItem(phone: Phone, { kind, index }: { kind: ItemKind; index: number }) {
    const { history } = phone;
    const items = listItems(history.snapshot, (row) => row.kind === kind && row.state !== 'sent');
    const item = selectByIndex(items, index);
    if (item === undefined) {
      return;
    }
    const isDeleted = await runCommand(phone, `delete ${item.id}`, (context) =>
      deleteItem(context, kind, item.id),
    );
    const isStillQueued = history.snapshot.items.has(item.id);
    history.checkInvariant(!(isDeleted && isStillQueued), 'Kept after its deletion:', item);
    history.countSituation(isDeleted ? 'deletion accepted' : 'deletion refused');
  },

  clearPositions: (phone: Phone) =>
    runCommand(phone, 'delete positions', (context) => deletePositions(context)),

  /** Adds a zone, or moves and resizes the one at `editedIndex`. */
  async saveZone(phone: Phone, options: { circle: Circle; editedIndex: number | null }) {
    const { history } = phone;
    const { circle, editedIndex } = options;
    const edited = editedIndex === null ? null : selectByIndex(history.snapshot.zones, editedIndex);
    await saveZone(await phone.loadContext(), { ...circle, name: ZONE_NAME, id: edited?.id });
    const isStored = [...history.storedZones.values()].some(
      (zone) => zone.radiusM === circle.radiusM && Math.abs(zone.lat - circle.lat) < 1e-9,
    );
    history.checkInvariant(isStored, 'A saved zone was not stored:', circle);
    history.countSituation(edited ? 'zone edited' : 'zone added');
  },

  async removeZone({ history, loadContext }: Phone, index: number) {
    const zone = selectByIndex(history.snapshot.zones, index);
    if (zone !== undefined) {
      await deleteZone((await loadContext()).database, zone.id);
      history.countSituation('zone removed');
    }
  },
};
