import backupErrors from './backup-errors.json';
import backup from './backup.json';
import collection from './collection.json';
import common from './common.json';
import detail from './detail.json';
import editor from './editor.json';
import errors from './errors.json';
import insights from './insights.json';
import settings from './settings.json';
import viewer from './viewer.json';

export default {
  ...common,
  collection,
  detail,
  editor,
  viewer,
  settings,
  backup,
  insights,
  errors: { ...errors, ...backupErrors },
};
