import { addPhotos } from '../seeding/seedData';
import type { Scenario } from './scenario';
import { openTab } from './steps';

export const PHOTOS_SCENARIOS: Scenario[] = [
  {
    name: 'photos-grid',
    hasNarrowScreenshot: true,
    seed: (app) => addPhotos(app, 8),
    steps: [openTab('Photos')],
  },
];
