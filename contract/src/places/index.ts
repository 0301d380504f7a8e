export * from './endpoints';
export * from './places';
