import path from 'node:path';
import { createFunctions } from '../../functions/src/createFunctions';
import { LOOPBACK_HOST } from '../environment';
import { createDevServerAdapters } from './createDevServerAdapters';

const publicHost = process.env.FANTAIL_DEV_HOST ?? LOOPBACK_HOST;

module.exports = createFunctions(() => createDevServerAdapters(publicHost, path.join(__dirname, 'assets')));
