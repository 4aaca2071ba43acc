import { after, beforeEach } from 'node:test';
import { startTestGym } from './testGym.js';

/** One gym for the importing test file, reset before each test. */
export const gym = await startTestGym();

beforeEach(() => gym.reset());
after(() => gym.stop());
