export {
  createLogin,
  createAdminUser,
  createSelfInstaller,
  createTechnician,
  getTestLogin,
  signIn,
} from './accounts';
export { setAirplaneMode, setDevControls } from './devToolbar';
export { readDownloadedPdfText, readOpenedPdfText } from './pdf';
export { drawSignature } from './signature';
export { createImei, setTrackerScenario } from './trackers';
