export * from './backOffice';
export * from './intervention';
export * from './jobTypes';
export * from './locators';
export * from './orders';
export * from './selfInstall';
export * from './serverRecords';
