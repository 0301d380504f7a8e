export * from './endpoints';
export * from './leads';
export * from './referrals';
export * from './royalties';
