export * from './assignment';
export * from './cases';
export * from './documents';
export * from './endpoints';
