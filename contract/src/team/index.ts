export * from './admins';
export * from './endpoints';
