export { createSelfInstaller, createTechnician, getTestLogin, signIn } from './accounts';
export { denyPermission, setAirplaneMode, setDevControls } from './devToolbar';
export { readOpenedPdfText } from './pdf';
export { drawSignature } from './signature';
export { createImei, setTrackerScenario } from './trackers';
