import { defineBucketContractTests } from '../../test/support/defineBucketContractTests';
import { getDevOrigin } from '../environment';
import { createDevMediaBucket } from './createDevMediaBucket';

defineBucketContractTests(createDevMediaBucket(getDevOrigin('media')));
