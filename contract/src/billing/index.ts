export * from './agreements';
export * from './endpoints';
export * from './offers';
export * from './pricing';
export * from './subscriptions';
