import { deepSeek } from './deepSeek';
import { liteLlm } from './liteLlm';
import { mimo } from './mimo';
import { moonshot } from './moonshot';
import { novita } from './novita';
import { oneApi } from './oneApi';
import { openAiBilling } from './openAiBilling';
import { openRouter } from './openRouter';
import { siliconFlow } from './siliconFlow';
import { stepFun } from './stepFun';
import { sub2api } from './sub2api';
import { vercel } from './vercel';

/**
 * Every response format. Each has:
 * - id: stored in snapshots
 * - hostnames (optional): hosts that use only this format
 * - isProbed (optional): tried on unknown hosts, in the order of this list
 * - read(client, context): resolves to fields of a reading, or to null when the
 *   response has another shape; throws a BalanceError for a failure
 */
export const FORMATS = [
  oneApi,
  sub2api,
  openAiBilling,
  liteLlm,
  deepSeek,
  openRouter,
  moonshot,
  siliconFlow,
  vercel,
  stepFun,
  novita,
  mimo,
];
