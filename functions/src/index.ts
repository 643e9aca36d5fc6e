import { createFunctions } from './createFunctions';
import { createProductionAdapters } from './createProductionAdapters';
import { SECRETS } from './parameters';

module.exports = createFunctions(createProductionAdapters, Object.values(SECRETS));
