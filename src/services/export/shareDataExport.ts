import { getNewZealandDate } from '@fantail/domain';
import type { Services } from '../createServices';
import { getListQuery } from '../list/listQuery';
import type { AccountData } from './fetchAccountData';
import { loadDeviceData } from './loadDeviceData';

const SERVER_ONLY_SECTIONS: (keyof AccountData)[] = ['profile', 'posts', 'trips', 'blockedUsers'];

async function listUnavailableSections({ queryStore }: Services, uid: string): Promise<string[]> {
  const hasListCopy = (await queryStore.loadValue(getListQuery(uid))) !== null;
  return hasListCopy ? SERVER_ONLY_SECTIONS : [...SERVER_ONLY_SECTIONS, 'listItems'];
}

/** Shares the user's data as JSON. Without `accountData`, the file's name and content mark it as partial. */
export async function shareDataExport(
  services: Services,
  uid: string,
  accountData: AccountData | null,
): Promise<void> {
  const exportedAt = new Date();
  const dataExport = {
    format: 'fantail-export',
    formatVersion: 1,
    exportedAt,
    isComplete: accountData !== null,
    missingSections: accountData ? [] : await listUnavailableSections(services, uid),
    ...(await loadDeviceData(services, uid)),
    ...accountData,
  };
  await services.device.system.shareTextFile({
    fileName: `fantail-data-${getNewZealandDate(exportedAt)}${accountData ? '' : '-partial'}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(dataExport, null, 2),
  });
}
