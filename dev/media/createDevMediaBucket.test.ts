import { defineBucketContractTests } from '../../test/support/defineBucketContractTests';
import { DEV_PORTS, LOOPBACK_HOST } from '../environment';
import { createDevMediaBucket } from './createDevMediaBucket';

defineBucketContractTests(createDevMediaBucket(`http://${LOOPBACK_HOST}:${DEV_PORTS.media}`));
