import common from './common.json';
import deletion from './deletion.json';
import home from './home.json';
import premium from './premium.json';
import results from './results.json';
import scan from './scan.json';
import settings from './settings.json';

export const en = {
  ...common,
  ...home,
  ...scan,
  ...results,
  ...deletion,
  ...premium,
  ...settings,
};
