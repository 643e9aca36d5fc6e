import { parseArgs } from 'node:util';
import { getFirestore } from 'firebase-admin/firestore';
import { BUNDLED_CONTENT } from '../../content';
import { createS3MediaBucket } from '../../functions/src/media/createS3MediaBucket';
import { initializeProject, runOperatorCommand } from '../operatorCommand';
import { createCommonsClient } from './commons/createCommonsClient';
import { copyCommonsPhotos, listCommonsFileNames, type PhotoCopyAdapters } from './copyCommonsPhotos';
import { findContentErrors } from './findContentErrors';
import { importCatalog } from './importCatalog';
import type { ImportOutcome } from './importRecords';
import { parsePhotoCopyVariables } from './parsePhotoCopyVariables';
import type { ImportResult } from './planImport';

const USAGE = `Usage: npm run catalog:import -- [--project ID] [--dry-run] [--copy-photos --commons-api-url URL]

Loads content/ into a Firebase project. Entries that an editor has changed or deleted are left as they are.

  --project ID           The Firebase project. Default: FIREBASE_PROJECT_ID
  --dry-run              Prints the changes and writes nothing
  --copy-photos          Copies each place's Commons files to the media bucket. Requires CONTACT_EMAIL,
                         MEDIA_BASE_URL, MEDIA_BUCKET_URL, MEDIA_REGION, MEDIA_ACCESS_KEY_ID and
                         MEDIA_SECRET_ACCESS_KEY
  --commons-api-url URL  The Commons API, such as https://commons.wikimedia.org/w/api.php`;

const OUTCOME_LABELS: Record<ImportOutcome, string> = {
  created: 'created',
  updated: 'updated',
  unchanged: 'unchanged',
  edited: 'skipped (changed by an editor)',
  deleted: 'skipped (deleted by an editor)',
  categoryDeleted: 'skipped (category deleted by an editor)',
};

function createPhotoCopyAdapters(apiUrlOption = ''): PhotoCopyAdapters {
  const apiUrl = apiUrlOption.trim();
  if (!apiUrl) throw new Error(`--copy-photos requires --commons-api-url URL\n\n${USAGE}`);
  if (!URL.canParse(apiUrl))
    throw new Error(`--commons-api-url must be a complete URL, received "${apiUrl}"\n\n${USAGE}`);
  const variables = parsePhotoCopyVariables(process.env);
  return {
    commonsClient: createCommonsClient({ apiUrl, contactEmail: variables.CONTACT_EMAIL }),
    mediaBucket: createS3MediaBucket({
      bucketUrl: variables.MEDIA_BUCKET_URL,
      publicBaseUrl: variables.MEDIA_BASE_URL,
      region: variables.MEDIA_REGION,
      accessKeyId: variables.MEDIA_ACCESS_KEY_ID,
      secretAccessKey: variables.MEDIA_SECRET_ACCESS_KEY,
    }),
    reportProgress: console.log,
  };
}

function printResults(results: ImportResult[]): void {
  results.forEach(({ name, outcome }, index) => {
    if (outcome !== 'unchanged')
      console.log(`[${index + 1}/${results.length}] ${name}: ${OUTCOME_LABELS[outcome]}`);
  });
  const totals = Object.entries(OUTCOME_LABELS).flatMap(([outcome, label]) => {
    const entryCount = results.filter((result) => result.outcome === outcome).length;
    return entryCount > 0 ? `${entryCount} ${label}` : [];
  });
  console.log(`Entries: ${totals.join(', ')}`);
}

async function runImport(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      project: { type: 'string' },
      'dry-run': { type: 'boolean', default: false },
      'copy-photos': { type: 'boolean' },
      'commons-api-url': { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  if (options.help) return console.log(USAGE);
  const contentErrors = findContentErrors(BUNDLED_CONTENT);
  if (contentErrors.length > 0) throw new Error(`content/ is invalid:\n${contentErrors.join('\n')}`);
  const photoCopyAdapters = options['copy-photos'] && createPhotoCopyAdapters(options['commons-api-url']);
  const firestore = getFirestore(initializeProject(options.project));
  const { categories, places } = BUNDLED_CONTENT;

  console.log(`Importing ${categories.length} categories and ${places.length} places`);
  printResults(await importCatalog(firestore, BUNDLED_CONTENT, { isDryRun: options['dry-run'] }));

  if (options['dry-run']) {
    if (photoCopyAdapters)
      console.log(`Photos: up to ${places.flatMap(listCommonsFileNames).length} to copy`);
    console.log('Dry run: nothing was written');
  } else if (photoCopyAdapters) {
    const { copiedCount, skippedCount, failedCount } = await copyCommonsPhotos(firestore, photoCopyAdapters);
    console.log(`Photos: ${copiedCount} copied, ${skippedCount} skipped, ${failedCount} failed`);
    if (failedCount > 0) throw new Error('Run the import again to retry the failed photos');
  }
}

void runOperatorCommand(runImport);
