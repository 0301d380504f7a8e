export { type Condition, isLookup, needleFor, type WordTest } from './condition';
export * from './document';
export * from './highlight';
export * from './matches';
export * from './query';
export * from './ranking';
export * from './results';
export * from './text';
export * from './endpoints';
