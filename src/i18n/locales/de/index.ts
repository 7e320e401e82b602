import appLock from './appLock.json';
import backup from './backup.json';
import calendar from './calendar.json';
import cleanup from './cleanup.json';
import common from './common.json';
import editor from './editor.json';
import entry from './entry.json';
import facts from './facts.json';
import health from './health.json';
import help from './help.json';
import home from './home.json';
import importExport from './importExport.json';
import insights from './insights.json';
import liveTimer from './liveTimer.json';
import location from './location.json';
import map from './map.json';
import permissions from './permissions.json';
import reminder from './reminder.json';
import report from './report.json';
import search from './search.json';
import settings from './settings.json';
import shell from './shell.json';
import sync from './sync.json';
import tagComparison from './tagComparison.json';
import timer from './timer.json';

export default {
  appLock,
  backup,
  calendar,
  cleanup,
  common,
  editor,
  entry,
  facts,
  health,
  help,
  home,
  importExport,
  insights,
  liveTimer,
  location,
  map,
  permissions,
  reminder,
  report,
  search,
  settings,
  shell,
  sync,
  tagComparison,
  timer,
};
