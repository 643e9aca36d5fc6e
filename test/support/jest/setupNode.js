const { EMULATOR_VARIABLES } = require('../../../dev/environment');

Object.assign(process.env, EMULATOR_VARIABLES);
