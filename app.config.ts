// Expo compiles only this file. tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';
import { createExpoConfig } from './tools/release/createExpoConfig';

export default createExpoConfig(process.env);
