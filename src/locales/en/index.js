import addService from './addService';
import backup from './backup';
import balance from './balance';
import cardDetail from './cardDetail';
import check from './check';
import common from './common';
import dashboard from './dashboard';
import editor from './editor';
import latency from './latency';
import legal from './legal';
import paywall from './paywall';
import rates from './rates';
import reminders from './reminders';
import renewals from './renewals';
import settings from './settings';

export default {
  addService,
  backup,
  balance,
  cardDetail,
  check,
  common,
  dashboard,
  editor,
  latency,
  legal,
  paywall,
  rates,
  reminders,
  renewals,
  settings,
};
