export * from './alerts';
export * from './endpoints';
