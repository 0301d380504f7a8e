export * from './endpoints';
export * from './notifications';
