import { CheckOutcome } from './enums';

/** The status colour token of each check outcome. */
export const CHECK_TONES = {
  [CheckOutcome.OK]: 'success',
  [CheckOutcome.HTTP_ERROR]: 'warning',
  [CheckOutcome.TIMEOUT]: 'error',
  [CheckOutcome.UNREACHABLE]: 'error',
  [CheckOutcome.INVALID_URL]: 'error',
};
