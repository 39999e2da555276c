import { reportFailure } from './errors';
import { deleteData, prepareData } from './server';
import { readDevSettings } from './settings';

try {
  const settings = readDevSettings();
  deleteData(settings);
  prepareData(settings);
  console.log('The dev data is back to its seed. Start the app with "npm run dev".');
} catch (error) {
  reportFailure(error);
}
