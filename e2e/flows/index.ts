export * from './admin';
export * from './intervention';
export * from './workOrderTypes';
export * from './locators';
export * from './orders';
export * from './selfInstall';
export * from './serverRecords';
