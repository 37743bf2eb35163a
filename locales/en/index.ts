import activity from './activity.json';
import appLock from './appLock.json';
import appointments from './appointments.json';
import auth from './auth.json';
import common from './common.json';
import dataTransfer from './dataTransfer.json';
import deals from './deals.json';
import diary from './diary.json';
import documents from './documents.json';
import errors from './errors.json';
import feedback from './feedback.json';
import form from './form.json';
import matching from './matching.json';
import notifications from './notifications.json';
import offers from './offers.json';
import people from './people.json';
import photos from './photos.json';
import privacy from './privacy.json';
import properties from './properties.json';
import quickAdd from './quickAdd.json';
import records from './records.json';
import search from './search.json';
import settings from './settings.json';
import sync from './sync.json';
import tasks from './tasks.json';
import team from './team.json';
import valuations from './valuations.json';

export const en = {
  activity,
  appLock,
  appointments,
  auth,
  common,
  dataTransfer,
  deals,
  diary,
  documents,
  errors,
  feedback,
  form,
  matching,
  notifications,
  offers,
  people,
  photos,
  privacy,
  properties,
  quickAdd,
  records,
  search,
  settings,
  sync,
  tasks,
  team,
  valuations,
};
