import access from './access.json';
import analysis from './analysis.json';
import assessments from './assessments.json';
import assetImport from './asset-import.json';
import assets from './assets.json';
import assignments from './assignments.json';
import common from './common.json';
import errors from './errors.json';
import events from './events.json';
import csvExports from './exports.json';
import home from './home.json';
import lessons from './lessons.json';
import maintenance from './maintenance.json';
import map from './map.json';
import notifications from './notifications.json';
import people from './people.json';
import photos from './photos.json';
import profile from './profile.json';
import sync from './sync.json';
import tasks from './tasks.json';
import validation from './validation.json';

export const en = {
  ...access,
  ...analysis,
  ...assessments,
  ...assetImport,
  ...assets,
  ...assignments,
  ...common,
  ...csvExports,
  ...errors,
  ...events,
  ...home,
  ...lessons,
  ...maintenance,
  ...map,
  ...notifications,
  ...people,
  ...photos,
  ...profile,
  ...sync,
  ...tasks,
  ...validation,
};
