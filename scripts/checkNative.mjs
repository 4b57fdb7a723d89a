// Static checks of android/ and ios/ that need neither platform's SDK.
import * as androidChecks from './nativeChecks/androidChecks.mjs';
import * as billingChecks from './nativeChecks/billingChecks.mjs';
import * as iosChecks from './nativeChecks/iosChecks.mjs';
import * as linkingChecks from './nativeChecks/linkingChecks.mjs';
import * as syntaxChecks from './nativeChecks/syntaxChecks.mjs';

// Every export of these modules is a check that throws on failure.
const checks = [
  ...Object.values(syntaxChecks),
  ...Object.values(linkingChecks),
  ...Object.values(iosChecks),
  ...Object.values(androidChecks),
  ...Object.values(billingChecks),
];

for (const runCheck of checks) {
  try {
    await runCheck();
    console.log(`pass ${runCheck.name}`);
  } catch (error) {
    console.error(`FAIL ${runCheck.name}: ${error.message}`);
    process.exitCode = 1;
  }
}
