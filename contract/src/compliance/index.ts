export * from './cases';
export * from './documents';
export * from './endpoints';
