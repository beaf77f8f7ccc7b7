import access from './access.json';
import assessments from './assessments.json';
import assets from './assets.json';
import common from './common.json';
import errors from './errors.json';
import events from './events.json';
import home from './home.json';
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
  ...assessments,
  ...assets,
  ...common,
  ...errors,
  ...events,
  ...home,
  ...map,
  ...notifications,
  ...people,
  ...photos,
  ...profile,
  ...sync,
  ...tasks,
  ...validation,
};
