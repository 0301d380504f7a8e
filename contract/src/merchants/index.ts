export * from './endpoints';
export * from './mail';
export * from './merchants';
export * from './payment-links';
export * from './profile';
export * from './search';
