export * from './catalogue';
export * from './deliveries';
export * from './endpoints';
